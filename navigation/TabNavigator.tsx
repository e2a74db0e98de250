import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";

import { TabBarOverlapContext } from "@/components/layout/useBottomInset";
import { TabBar } from "@/navigation/TabBar";
import type { TabParamList } from "@/navigation/types";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <TabBarOverlapContext value={tabBarHeight}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        <Tab.Screen name="Home" getComponent={() => require("@/screens/jobs/HomeScreen").default} />
        <Tab.Screen name="Hire" getComponent={() => require("@/screens/hire/HireScreen").default} />
        <Tab.Screen name="Chat" getComponent={() => require("@/screens/chat/ChatListScreen").default} />
        <Tab.Screen name="Market" getComponent={() => require("@/screens/market/MarketScreen").default} />
        <Tab.Screen name="Business" getComponent={() => require("@/screens/hub/BusinessScreen").default} />
      </Tab.Navigator>
    </TabBarOverlapContext>
  );
}
