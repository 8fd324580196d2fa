import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Tone } from '@/lib/theme/tokens';
import { useDraft } from '../store/assessment';
import { SpeedSlider } from './SpeedSlider';
import { UndoButton } from './UndoButton';

export type Panel = 'surahs' | 'textSize' | 'sessionNote';

interface Props {
  scrolling: boolean;
  onScrollingChange: (scrolling: boolean) => void;
  onOpen: (panel: Panel) => void;
  onFinish: () => void;
}

/** Below this width the discs would touch, so the icons stand bare. */
const ROOM_FOR_DISCS = 360;

export const Toolbar = memo(function Toolbar({ scrolling, onScrollingChange, onOpen, onFinish }: Props) {
  const { t } = useTranslation('assessment');
  const roomy = useWindowDimensions().width >= ROOM_FOR_DISCS;
  const tone = roomy ? 'brand' : undefined;
  // Once shown it stays, so that pausing does not move the text.
  const [speedShown, setSpeedShown] = useState(false);
  return (
    <View testID="toolbar" className="border-t border-track bg-white py-2">
      {speedShown && (
        <View className="flex-row items-center gap-4 px-gutter pb-1">
          <Text aria-hidden variant="small" color="muted">
            {t('tools.speed')}
          </Text>
          <SpeedSlider />
        </View>
      )}
      <View className={`flex-row items-center ${roomy ? 'gap-1.5 px-3' : 'pe-2 ps-1'}`}>
        <IconButton icon="list" tone={tone} label={t('surahs.title')} onPress={() => onOpen('surahs')} />
        <IconButton
          icon={scrolling ? 'pause' : 'play'}
          tone={scrolling ? 'solid' : tone}
          label={t(scrolling ? 'tools.stopScroll' : 'tools.startScroll')}
          onPress={() => {
            setSpeedShown(true);
            onScrollingChange(!scrolling);
          }}
        />
        <IconButton icon="text" tone={tone} label={t('tools.textSize')} onPress={() => onOpen('textSize')} />
        <NoteButton tone={tone} onPress={() => onOpen('sessionNote')} />
        <UndoButton tone={tone} />
        <Button compact label={t('tools.finish')} onPress={onFinish} className="flex-1" />
      </View>
    </View>
  );
});

function NoteButton({ tone, onPress }: { tone?: Tone; onPress: () => void }) {
  const { t } = useTranslation('assessment');
  const written = useDraft(({ sessionNote }) => sessionNote !== '');
  return (
    <IconButton
      icon={written ? 'create' : 'create-outline'}
      tone={tone}
      label={t('sessionNote.title')}
      onPress={onPress}
    />
  );
}
