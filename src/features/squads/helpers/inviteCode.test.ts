import { t } from "i18next";
import { extractInviteCode, formatInviteCode } from "./inviteCode";

test.each(["6 AM crew", "TEAM BLUE", "BARBELLS 2345"])(
  "extracts the code from the invitation to %s",
  (name) => {
    const invitation = t("squads.invite.message", { name, code: formatInviteCode("K7MP4XRD") });

    expect(extractInviteCode(invitation)).toBe("K7MP 4XRD");
  },
);

test.each(["K7MP4XRD", "k7mp-4xrd", "K7MP4XRD9", "K7MP"])("leaves the typed text %s unchanged", (text) => {
  expect(extractInviteCode(text)).toBe(text);
});
