import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { splitBySurah } from '@/domain/range';
import { colors } from '@/lib/theme/tokens';
import { useDraft } from '../store/assessment';
import { PanelTitle } from './PanelTitle';
import { SurahList } from './SurahList';

interface Props {
  /** Resolves to whether the drawer should close. */
  onPick: (surah: number) => Promise<boolean>;
  /** Called once it has slid away. */
  onClosed: () => void;
}

const Drawer = createDrawerNavigator();
const SLIDE_MS = 300;
const MAX_WIDTH = 340;

const SeeThrough = () => null;

function Surahs({ navigation, onPick, onClosed }: Props & Pick<DrawerContentComponentProps, 'navigation'>) {
  const { t } = useTranslation('assessment');
  const insets = useSafeAreaInsets();
  const { range, marks, place } = useDraft((draft) => draft);
  const markCounts = new Map(
    splitBySurah(range).map(({ start }) => [
      start.surah,
      marks.filter(({ surah }) => surah === start.surah).length,
    ]),
  );

  const open = useDrawerStatus() === 'open';
  const [hasOpened, setHasOpened] = useState(false);
  if (open && !hasOpened) setHasOpened(true);

  const settle = useEffectEvent(() => (hasOpened ? onClosed() : navigation.openDrawer()));
  useEffect(() => {
    if (open) return;
    const timer = setTimeout(() => settle(), hasOpened ? SLIDE_MS : 0);
    return () => clearTimeout(timer);
  }, [open, hasOpened]);

  return (
    <View testID="surah-drawer" className="flex-1 gap-3 px-3" style={{ paddingTop: insets.top + 12 }}>
      <PanelTitle title={t('surahs.title')} onClose={navigation.closeDrawer} />
      <SurahList
        current={(place ?? range.start).surah}
        markCounts={markCounts}
        onPick={async (surah) => (await onPick(surah)) && navigation.closeDrawer()}
      />
    </View>
  );
}

/** Render it in a Screen's `overlay`. It lies over the text instead of around it, so closed it costs nothing. */
export function SurahDrawer(props: Props) {
  const { t } = useTranslation('assessment');
  const { width } = useWindowDimensions();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('surahs.title')}
      className="absolute inset-0 overflow-hidden"
    >
      <Drawer.Navigator
        detachInactiveScreens={false}
        drawerContent={({ navigation }) => <Surahs {...props} navigation={navigation} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: Math.min(width - 56, MAX_WIDTH) },
          sceneStyle: { backgroundColor: 'transparent' },
          overlayColor: `${colors.ink}40`,
          overlayAccessibilityLabel: t('close'),
        }}
      >
        <Drawer.Screen name="Text" component={SeeThrough} />
      </Drawer.Navigator>
    </View>
  );
}
