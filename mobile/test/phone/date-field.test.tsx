import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DateField } from "@/components/ui/DateField";
import { pickDate } from "./support/app";

test("the system's picker opens even when no day is allowed", async () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="" earliest="2027-03-01" latest="2027-01-06" onChange={onChange} />, {
    wrapper: SafeAreaProvider,
  });
  await pickDate("Date", "2027-01-05");
  expect(onChange).toHaveBeenCalledWith("2027-01-05");
});
