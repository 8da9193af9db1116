import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';
import { useRecordingState } from '../hooks/useRecording';
import { requestRecordingPermission } from '../hooks/useTripControls';
import { resumeRecording } from '../recording/recordingActions';
import type { RecordingFailure } from '../recording/recordingState';

const FAILURE_MESSAGES: Record<RecordingFailure, string> = {
  permissionDenied:
    'Recording is paused because location access is off. Your track so far is saved.',
  servicesDisabled: 'Recording is paused because Location is off on this phone.',
  approximate: 'Recording is paused because Precise Location is off for Saltmark.',
  locationUnavailable: 'Recording is paused. Check that location is turned on for this phone.',
  storageFull: 'This phone’s storage is full. Free up some space to save the rest of your track.',
};

export function RecordingFailureBanner() {
  const store = useAppStore();
  const { failure } = useRecordingState();
  const resume = useAction('Couldn’t resume recording', async () => {
    if (await requestRecordingPermission(store)) await resumeRecording(store);
  });

  if (!failure) return null;
  const action =
    failure === 'storageFull'
      ? undefined
      : { label: 'Resume Recording', onPress: resume.runAction };
  return <Banner severity="warning" message={FAILURE_MESSAGES[failure]} action={action} />;
}
