import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectDeck,
  selectInboxQuery,
} from '../../store/selectors/deckSelectors';
import { selectLevel } from '../../store/selectors/gameSelectors';
import {
  selectDeckMode,
  type DeckPhase,
} from '../../store/selectors/swipeSelectors';
import { inboxQuerySelected } from '../../store/slices/inboxSlice';
import { colors } from '../../theme/tokens';
import { rescanInbox } from '../../usecases/rescanInbox';
import { AllSorted } from './AllSorted';
import { InboxZero } from './InboxZero';
import { ScanningCard } from './ScanningCard';

interface DeckPlaceholderProps {
  phase: DeckPhase;
}

/** Explains why the deck has no card, and what to do next. */
export const DeckPlaceholder = ({
  phase,
}: DeckPlaceholderProps): ReactElement | null => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const level = useAppSelector(selectLevel).number;
  const mode = useAppSelector(selectDeckMode);
  const query = useAppSelector(selectInboxQuery);
  const scanFailure = useAppSelector(state => selectDeck(state)?.scanFailure);

  switch (phase) {
    case 'ready':
      return null;
    case 'scanning':
      return <ScanningCard key={mode} mode={mode} />;
    case 'inboxZero':
      return <InboxZero level={level} />;
    case 'moving':
      return <AllSorted level={level} />;
    case 'filterEmpty':
      return (
        <EmptyState
          level={level}
          title={t('swipe.empty.filterEmpty.title')}
          titleColor={colors.keep}
          message={t('swipe.empty.filterEmpty.message', {
            filter: t(`common.inboxQuery.${query}`),
          })}
          action={{
            label: t('swipe.empty.filterEmpty.action'),
            icon: 'filter-variant-remove',
            onPress: () => dispatch(inboxQuerySelected('everything')),
          }}
        />
      );
    case 'scanFailed':
      return (
        <EmptyState
          level={level}
          title={t('swipe.empty.scanFailed.title')}
          message={t(`common.failure.${scanFailure ?? 'unexpected'}`)}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => dispatch(rescanInbox()),
          }}
        />
      );
    default:
      return (
        <EmptyState
          level={level}
          title={t(`swipe.empty.${phase}.title`)}
          message={t(`swipe.empty.${phase}.message`)}
        />
      );
  }
};
