import Constants from 'expo-constants';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { MenuRow } from '@/components/primitives/MenuRow';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import type { ParsedPayload } from '@/domain/payload/types';
import { getRecommendation, type Recommendation } from '@/domain/recommendations/getRecommendation';
import { copyText } from '@/services/actions/copyText';
import { runExternalAction } from '@/services/actions/runExternalAction';
import { useAdConditionStore } from '@/store/adStore';
import { useSettingsStore } from '@/store/settingsStore';

import { StableArea } from './StableArea';

const AFFILIATE_TAG: string = Constants.expoConfig?.extra?.affiliateTag ?? '';

function RecommendationLink({ kind, query, retailerName, url }: Recommendation) {
  const { t } = useTranslation();
  const services = useServices();
  const openSearch = () =>
    runExternalAction(
      'recommendation',
      () => services.openUrl(url),
      () => void copyText(url),
    );
  return (
    <RowGroup>
      <MenuRow
        role="link"
        icon={kind === 'book' || kind === 'magazine' ? 'book-open' : 'shopping-bag'}
        tint={TINTS.amber}
        title={t(`ads.recommendations.${kind}`, { retailerName, keyword: query })}
        subtitle={t('ads.affiliateDisclosure')}
        trailing={<Icon name="external-link" size={18} color="textMuted" />}
        onPress={openSearch}
      />
    </RowGroup>
  );
}

/** Renders nothing offline, in incognito, or when recommendations are off. Not for sensitive values. */
export function RecommendationCard({ payload }: { payload: ParsedPayload }) {
  const isOnline = useAdConditionStore((conditions) => conditions.isOnline);
  const isEnabled = useSettingsStore((settings) => settings.recommendations && !settings.incognito);
  const recommendation = useMemo(() => getRecommendation(payload, AFFILIATE_TAG), [payload]);
  return (
    <StableArea>
      {isOnline && isEnabled && recommendation && <RecommendationLink {...recommendation} />}
    </StableArea>
  );
}
