import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { AccountPrompts } from '@/components/account/AccountPrompts';
import { OverlayHost } from '@/components/layout/OverlayHost';
import { appNavigation } from '@/services/navigation';
import { queryClient } from '@/services/queryClient';
import { useQuestions } from '@/stores/questions';
import { dismissToast } from '@/stores/toasts';

const Stack = createStackNavigator();
const Blank = () => null;

/** Renders an element as a pushed screen, with sheets, questions and toasts. */
export function renderScreen(element) {
  dismissToast();
  queryClient.clear();
  // Timers for forgetting queries would keep Jest running.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    mutations: {
      ...queryClient.getDefaultOptions().mutations,
      gcTime: Infinity,
    },
  });
  useQuestions.setState([], true);
  return render(
    <NavigationContainer
      ref={appNavigation}
      initialState={{
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Tested' }],
      }}
    >
      <QueryClientProvider client={queryClient}>
        <OverlayHost>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: 'none' }}
          >
            <Stack.Screen name="Tabs" component={Blank} />
            <Stack.Screen name="Tested">{() => element}</Stack.Screen>
          </Stack.Navigator>
          <AccountPrompts />
        </OverlayHost>
      </QueryClientProvider>
    </NavigationContainer>
  );
}
