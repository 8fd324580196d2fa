import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { PanelTitle } from './PanelTitle';
import { SurahList } from './SurahList';

interface Props {
  selected: number;
  /** `onClose` follows. */
  onPick: (surah: number) => void;
  onClose: () => void;
}

export function SurahPickerSheet({ selected, onPick, onClose }: Props) {
  const { t } = useTranslation('assessment');
  // The ayah field's number pad would stay up over the list.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet tall label={t('surahs.choose')} onClose={onClose}>
      <PanelTitle title={t('surahs.choose')} onClose={onClose} />
      <SurahList
        current={selected}
        onPick={(surah) => {
          onPick(surah);
          onClose();
        }}
      />
    </Sheet>
  );
}
