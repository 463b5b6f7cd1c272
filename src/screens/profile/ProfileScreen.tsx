import { toProfile } from '@ayari/domain/accounts/profiles';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSession } from '../../hooks/useSession';
import { formatInlinePhone } from '../../utils/formatInlinePhone';
import { SettingsMenu } from './SettingsMenu';

const ROUTE_ICONS = {
  MyTrips: 'map-marker-path',
  MyCars: 'car-outline',
  RouteAlerts: 'bell-ring-outline',
  TrustedContacts: 'account-heart-outline',
  BlockedPeople: 'account-cancel-outline',
  SafetyTips: 'shield-check-outline',
  Help: 'help-circle-outline',
  Terms: 'file-document-outline',
  Privacy: 'lock-outline',
  Credits: 'earth',
} as const;

function RouteRow({ route }: { route: keyof typeof ROUTE_ICONS }) {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon={ROUTE_ICONS[route]}
      label={t(`menu.${route}`)}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'auth']);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { syncedAtMs } = useSession().user;
  const signOut = useSignOut();
  const phoneRow = user.verified_phone
    ? {
        label: t('auth:verifyPhone.changeTitle'),
        description: formatInlinePhone(user.verified_phone),
      }
    : { label: t('auth:verifyPhone.title'), description: t('menu.verifyHint') };

  return (
    <Screen title={t('public.title')} syncedAtMs={syncedAtMs}>
      <ProfileHero profile={toProfile(user)} />
      <MenuGroup title={t('menu.account')}>
        <MenuRow
          icon="pencil-outline"
          label={t('edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <MenuRow
          icon="cellphone-check"
          {...phoneRow}
          onPress={() => navigation.navigate('VerifyPhone')}
        />
        <MenuRow
          icon="star-outline"
          label={t('menu.publicProfile')}
          onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
        />
      </MenuGroup>
      <MenuGroup title={t('menu.travel')}>
        <RouteRow route="MyTrips" />
        <RouteRow route="MyCars" />
        <RouteRow route="RouteAlerts" />
      </MenuGroup>
      <MenuGroup title={t('menu.safety')}>
        <RouteRow route="TrustedContacts" />
        <RouteRow route="BlockedPeople" />
        <RouteRow route="SafetyTips" />
      </MenuGroup>
      <SettingsMenu />
      <MenuGroup title={t('menu.about')}>
        <RouteRow route="Help" />
        <RouteRow route="Terms" />
        <RouteRow route="Privacy" />
        <RouteRow route="Credits" />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="trash-can-outline"
          tone="danger"
          label={t('auth:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
      <Button
        variant="destructive"
        icon="logout"
        label={t('auth:signOut.action')}

        onPress={signOut}
      />
      <Text variant="caption" tone="muted" align="center">
        {t('menu.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
