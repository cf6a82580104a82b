import { captureException } from "@sentry/react-native";
import { render, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "./ErrorBoundary";

const renderError = new Error("render failed");

function BrokenScreen() {
  throw renderError;
}

test("reports a render error and offers a retry", async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});

  render(
    <ErrorBoundary>
      <BrokenScreen />
    </ErrorBoundary>,
  );

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(captureException).toHaveBeenCalledWith(renderError);
});
