import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Stamp from 'lucide-react-native/icons/stamp';
import UserRound from 'lucide-react-native/icons/user-round';
import { TabBar } from '@/components/app/TabBar';
import { useCopy } from '@/hooks/app/useCopy';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Images from 'lucide-react-native/icons/images';

const TABS = [
  { name: 'index', titleKey: 'common.tabHome', Icon: House },
  { name: 'missions', titleKey: 'common.tabMissions', Icon: Stamp },
  { name: 'ranking', titleKey: 'common.tabRanking', Icon: ChartNoAxesColumn },
  { name: 'board', titleKey: 'common.tabBoard', Icon: Images },
  { name: 'my', titleKey: 'common.tabMy', Icon: UserRound },
] as const;

export default function TabsLayout() {
  const { t } = useCopy();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, titleKey, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
