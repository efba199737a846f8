import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, userEvent } from "@testing-library/react-native";

import { createTestServices } from "./createTestServices";
import { ServiceProviders } from "./ServiceProviders";

const ROUTE_NAMES = ["Reader", "WordTest", "Spelling"];

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Renders one component as the first screen of a stack whose other screens are empty. */
export async function renderWithServices(element, services?) {
  services ??= await createTestServices();
  const navigationRef = createNavigationContainerRef();

  function Providers({ children }) {
    return (
      <ServiceProviders services={services}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
            {ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </ServiceProviders>
    );
  }

  const { rerender, unmount } = await render(element, { wrapper: Providers });
  return {
    user: userEvent.setup(),
    rerender,
    unmount,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
