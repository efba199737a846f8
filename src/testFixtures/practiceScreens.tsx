import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen, userEvent, within } from "@testing-library/react-native";
import { Text } from "react-native";

import { SpellingScreen } from "@/src/components/spelling/SpellingScreen";
import { ToastHost } from "@/src/components/toast/ToastHost";
import { UnlockScreen } from "@/src/components/unlock/UnlockScreen";
import { WordTestScreen } from "@/src/components/word-test/WordTestScreen";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/src/hooks/useIsWithinDoubleTap";

import { createTestServices } from "./createTestServices";
import { openMemoryConnection } from "./memoryStorage";
import { createSeededRandom } from "./seededRandom";
import { ServiceProviders } from "./ServiceProviders";

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text role="heading">Previous screen</Text>;
}

/** Seeded services, with the saved attempts and control over saving them. */
export async function createPracticeServices(dependencies = {}) {
  const connection = await openMemoryConnection();
  let writeBarrier;
  const storage = {
    isFull: false,
    /** Holds every save until the returned function is called. */
    blockWrites() {
      let unblockWrites;
      writeBarrier = new Promise((resolve) => (unblockWrites = resolve));
      return unblockWrites;
    },
  };
  async function executeStatement(sql, parameters) {
    if (sql.startsWith("insert")) {
      await writeBarrier;
      if (storage.isFull) throw new Error("database or disk is full");
    }
    return connection.execute(sql, parameters);
  }
  const services = await createTestServices({
    dependencies,
    device: {
      getRandom: createSeededRandom(1),
      openSqlConnection: async () => ({ ...connection, execute: executeStatement }),
    },
  });
  async function listAttempts() {
    const rows = await connection.execute("select kind, word_id, correct from test_attempts");
    return rows.map(([kind, wordId, correct]) => ({ kind, wordId, isCorrect: correct === 1 }));
  }
  return { ...services, storage, listAttempts };
}

/** Opens the route "WordTest" or "Spelling" above a placeholder screen. */
export async function renderPractice(routeName, source, services?) {
  services ??= await createPracticeServices();
  const routes = [{ name: "Previous" }, { name: routeName, params: { source } }];
  await render(
    <ServiceProviders services={services}>
      <NavigationContainer initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="WordTest" component={WordTestScreen} />
          <Stack.Screen name="Spelling" component={SpellingScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
        </Stack.Navigator>
        <ToastHost />
      </NavigationContainer>
    </ServiceProviders>,
  );
  await screen.findByRole("button", { name: /^(Close|Back)$/ });
  return { services, user: userEvent.setup() };
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function findEnabledButton(name) {
  return screen.findByRole("button", { name, disabled: false });
}

export function getOptionButtons() {
  return within(screen.getByLabelText("Options")).getAllByRole("button");
}

/** Presses Next or See results, once the feedback accepts taps. */
export async function leaveFeedback(user) {
  const button = await screen.findByRole("button", { name: /^(Next|See results)$/ });
  await act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
  await user.press(button);
}
