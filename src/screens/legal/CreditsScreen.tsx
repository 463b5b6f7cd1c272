import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/common/MenuGroup';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { LinkRow } from '../../components/legal/LinkRow';

/** A `licence` of `null` is the public domain. */
const SOURCES = [
  {
    use: 'towns',
    name: 'GeoNames',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    use: 'outlines',
    name: 'Natural Earth',
    licence: null,
    url: 'https://www.naturalearthdata.com',
  },
  {
    use: 'phones',
    name: 'libphonenumber',
    licence: 'Apache 2.0',
    url: 'https://github.com/google/libphonenumber',
  },
  {
    use: 'police',
    name: 'Android Open Source Project',
    licence: 'Apache 2.0',
    url: 'https://android.googlesource.com/platform/packages/services/Telephony',
  },
  {
    use: 'timeZones',
    name: 'IANA Time Zone Database',
    licence: null,
    url: 'https://www.iana.org/time-zones',
  },
  {
    use: 'typeface',
    name: 'Inter',
    licence: 'SIL Open Font License 1.1',
    url: 'https://rsms.me/inter',
  },
  {
    use: 'icons',
    name: 'Material Design Icons',
    licence: 'Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi',
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation('legal');
  return (
    <Screen title={t('credits.title')}>
      <Text tone="secondary">{t('credits.intro')}</Text>
      <MenuGroup>
        {SOURCES.map(({ use, name, licence, url }) => (
          <LinkRow
            key={use}
            label={name}
            description={[t(`credits.uses.${use}`), licence ?? t('credits.publicDomain')].join(
              '\n',
            )}
            url={url}
          />
        ))}
        <LinkRow
          label="Creative Commons BY 4.0"
          url="https://creativecommons.org/licenses/by/4.0/"
        />
      </MenuGroup>
    </Screen>
  );
}
