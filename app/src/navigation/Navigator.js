import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { colors, layout } from '../styles/theme';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    border: colors.border,
  },
};
const OPTIONS = {
  headerShown: false,
  cardStyle: layout.grow,
  // A browser gives a detached screen's rows no height, and its list then draws every one.
  detachPreviousScreen: Platform.OS !== 'web',
};
const DOCUMENT_TITLE = { formatter: () => 'Wholesale Billing' };

/** One stack, which opens on the first of `screens`. */
export const Navigator = ({ screens, ref }) => (
  <NavigationContainer ref={ref} theme={THEME} documentTitle={DOCUMENT_TITLE}>
    <Stack.Navigator screenOptions={OPTIONS}>
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          getId={({ params }) => params?.id}
        />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);
