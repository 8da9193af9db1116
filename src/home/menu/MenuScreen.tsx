import { router, type Href } from 'expo-router';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import type { ThemeColor } from '@/ui/theme';
import {
  useBoatsStatus,
  useCatchLogStatus,
  useOfflineAreasStatus,
  usePlannerStatus,
  useSafetyStatus,
  useSettingsStatus,
  useSpotsStatus,
  type MenuStatus,
} from './menuStatuses';

type MenuRowProps = {
  title: string;
  status: MenuStatus;
  icon: IconName;
  color?: ThemeColor;
  href: Href;
};

export function MenuRow({ title, status, icon, color, href }: MenuRowProps) {
  return (
    <Row
      title={title}
      subtitle={status.text}
      subtitleColor={status.severity}
      icon={icon}
      iconColor={color}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}

export function MenuScreen() {
  const catchLog = useCatchLogStatus();
  const spots = useSpotsStatus();
  const planner = usePlannerStatus();
  const boats = useBoatsStatus();
  const safety = useSafetyStatus();
  const areas = useOfflineAreasStatus();
  const settings = useSettingsStatus();

  return (
    <Sheet title="Saltmark">
      <ScrollBody>
        <Section>
          <MenuRow
            title="Catch Log"
            status={catchLog}
            icon="fish"
            color="catches"
            href="/catches"
          />
          <MenuRow
            title="Saved Spots"
            status={spots}
            icon="map-marker"
            color="spots"
            href="/spots"
          />
          <MenuRow title="Planner" status={planner} icon="calendar" color="plans" href="/plans" />
          <MenuRow title="Boats" status={boats} icon="powerboat" color="boats" href="/boats" />
          <MenuRow
            title="Safety and Papers"
            status={safety}
            icon="lifebuoy"
            color="notices"
            href="/safety"
          />
        </Section>
        <Section>
          <MenuRow title="Offline Areas" status={areas} icon="download" href="/offline-areas" />
          <MenuRow title="Settings" status={settings} icon="cog" color="service" href="/settings" />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
