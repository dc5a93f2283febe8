import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar, TABS } from '../../components/shell/TabBar';

// Phones have this on already. Without it a browser only covers the other tabs, and the Tab key walks into them.
if (Platform.OS === 'web') enableScreens();

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
