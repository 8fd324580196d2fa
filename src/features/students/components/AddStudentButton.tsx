import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { raised } from '@/lib/theme/tokens';

/** Sits between the two tabs: floating over the roster, it would cover a row's own button. */
export function AddStudentButton() {
  const { t } = useTranslation('students');
  const navigation = useNavigation();
  return (
    <View className="absolute top-1.5 self-center rounded-full" style={raised}>
      <IconButton
        icon="add"
        tone="solid"
        size={52}
        label={t('add')}
        testID="add-student"
        onPress={() => navigation.navigate('AddStudent')}
      />
    </View>
  );
}
