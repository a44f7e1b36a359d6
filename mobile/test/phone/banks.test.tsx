import { act, screen } from "@testing-library/react-native";
import { ApiError } from "@/lib/api/api-error";
import { bankLinks } from "@/lib/api/links";
import { refreshLinkedAccounts } from "@/lib/banks/refresh";
import { anAccount } from "../../../core/test/support/records";
import { openBooks } from "./support/app";

test("the aggregator's message is shown as it was written, until it stops", async () => {
  const message = "<b>Maple</b> & {{count}} $t(common.save) is down";
  const sync = jest.spyOn(bankLinks, "sync").mockRejectedValue(new ApiError("bank_unreachable", "", 502, [message]));
  await openBooks({ accounts: [anAccount({ source: "linked", linkId: "link", externalId: "A" })] });
  expect(await screen.findByText(`The bank connection service says: ${message}`)).toBeOnTheScreen();

  sync.mockResolvedValue({ status: "active", accounts: [{ externalId: "A", transactions: [] }] });
  await act(refreshLinkedAccounts);
  expect(screen.queryByText(/connection service says/)).toBeNull();
});
