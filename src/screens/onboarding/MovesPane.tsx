import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureCue } from './GestureCue';
import { OnboardingPane } from './OnboardingPane';

export const MovesPane = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <OnboardingPane
      illustration={<GestureCue />}
      title={t('onboarding.moves.title')}
      message={t('onboarding.moves.message')}
    />
  );
};
