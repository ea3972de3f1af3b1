import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TileButton } from '../../components/Button';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { useNavigator } from '../../navigation/routes';

export const OwnersButtons = memo(function OwnersButtons() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const day = useToday();
  return (
    <View style={layout.wrap}>
      <TileButton
        isPaired
        icon="cash-minus"
        label={t('titles.ExpenseForm')}
        onPress={() => navigator.navigate('ExpenseForm', {})}
      />
      <TileButton
        isPaired
        icon="account-cash-outline"
        label={t('home.toCollect')}
        onPress={() => navigator.navigate('ToCollect')}
      />
      <TileButton
        isPaired
        icon="cash-register"
        label={t('home.closeDay')}
        onPress={() => navigator.navigate('CloseDay', { day })}
      />
    </View>
  );
});
