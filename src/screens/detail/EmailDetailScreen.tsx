import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootScreenProps } from '../../navigation/routes';
import { selectCards } from '../../store/selectors/swipeSelectors';
import { CardDetail } from './CardDetail';

export const EmailDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'EmailDetail'>): ReactElement => {
  const { t } = useTranslation();
  const deckCard = useAppSelector(state =>
    selectCards(state).find(({ key }) => key === route.params.cardKey),
  );

  // A card that has left the deck stays rendered while the screen closes.
  const [card, setCard] = useState(deckCard);
  if (deckCard && deckCard !== card) {
    setCard(deckCard);
  }

  useEffect(() => {
    if (!deckCard && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [deckCard, navigation]);

  return (
    <Screen>
      <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} />
      {card && <CardDetail card={card} />}
    </Screen>
  );
};
