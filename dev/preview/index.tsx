import '@expo/metro-runtime';
import './phoneFrame.css';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Appearance } from 'react-native';
import { startApp } from '@/startApp';
import { FakeDialogHost } from '../fakes/FakeDialogHost';
import { SampleDataFrame } from '../SampleDataFrame';
import { createPreviewServices } from './createPreviewServices';

// react-native-web lacks this method.
Appearance.setColorScheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme;
};

void createPreviewServices().then((services) => {
  function PreviewFrame({ children }: PropsWithChildren) {
    return (
      <SampleDataFrame>
        {children}
        <FakeDialogHost dialogs={services.dialogs} />
      </SampleDataFrame>
    );
  }

  // For the browser console and the screenshot scenarios, such as
  // `preview.services.location.setPermission('denied')`.
  Object.assign(window, { preview: { services, router } });

  startApp(services, PreviewFrame);
});
