export const squads = {
  create: {
    action: "Create",
    hint: "You'll get an invite code to share with your crew. A squad holds up to 50 athletes.",
    submit: "Create squad",
    title: "New squad",
  },
  delete: {
    action: "Delete squad",
    message_zero: "Its feed, leaderboards and invite code go with it. Your results stay in your log.",
    message_one:
      "Its feed, leaderboards and invite code go with it, for you and {{count}} other member. Everyone keeps their own results.",
    message_other:
      "Its feed, leaderboards and invite code go with it, for you and {{count}} other members. Everyone keeps their own results.",
    success: "{{name}} was deleted",
    title: "Delete {{name}}?",
  },
  detailTitle: "Squad",
  feed: {
    emptyMessage: "Results on public workouts show up here for the whole squad.",
    emptyMessageAlone: "Share the invite code with your crew, and give them a score to chase.",
    emptyTitle: "No results in the last 30 days",
    rank: "{{rank}} in squad",
    title: "Feed",
  },
  intro: {
    feed: { title: "One shared feed", message: "Results and PRs from the last 30 days" },
    heading: "What a squad gets",
    leaderboards: { title: "Your own leaderboards", message: "Squad rankings on every public workout" },
    message: "Start a squad for your class, gym or friends, or join one with its invite code.",
    privacy: { title: "Invite only", message: "Notes, food and measurements stay private" },
    title: "Train better together",
  },
  invite: {
    code: "Invite code",
    copied: "Invite code copied",
    copy: "Copy invite code",
    message: "Join my squad “{{name}}” on Repmark. Open Squads, tap Join with code and enter: {{code}}",
    share: "Share invite code",
  },
  join: {
    hint: "8 letters and numbers, from the squad's owner.",
    notFound: "Code not found",
    privacy:
      "Members will see your name, your fitness level and your results on public workouts. They never see your notes, food or measurements.",
    submit: "Join squad",
    title: "Join with code",
  },
  leave: {
    action: "Leave squad",
    confirm: "Leave",
    message:
      "You'll lose its feed and leaderboards, and need an invite code to come back. Your results stay in your log.",
    ownerHint: "Choose a new owner first",
    ownerTitle: "Make {{name}} the owner and leave?",
    success: "You left {{name}}",
    title: "Leave {{name}}?",
  },
  memberCount_one: "{{count}} member",
  memberCount_other: "{{count}} members",
  members: {
    heading: "By fitness level",
    joined: "Joined {{date}}",
    manage: "Manage {{name}}",
    owner: "Owner",
    title: "Members",
  },
  name: "Squad name",
  namePlaceholder: "6 AM crew",
  noAccess: {
    action: "Back to Squads",
    message: "The owner removed you or deleted it. Your own results are still in your log.",
    title: "You're no longer in this squad",
  },
  ordinal: { one: "{{value}}st", two: "{{value}}nd", few: "{{value}}rd", other: "{{value}}th" },
  remove: {
    action: "Remove from squad",
    confirm: "Remove",
    message:
      "They lose the feed and leaderboards at once, and their results leave both. Their own log stays.",
    success: "{{name}} was removed",
    title: "Remove {{name}}?",
  },
  rename: "Rename squad",
  renameHint: "Every member sees the new name.",
  rotate: {
    action: "New invite code",
    cancel: "Keep code",
    confirm: "Get new code",
    message: "The current code stops working at once. Everyone who has joined stays in the squad.",
    messageAfterRemoval:
      "{{name}} can rejoin with the current code until you replace it. Everyone else stays in the squad.",
    success: "Your new invite code is ready",
    title: "Get a new invite code?",
  },
  tabsLabel: "Show",
  transfer: {
    action: "Make owner",
    empty: "No other members yet",
    heading: "Choose the new owner",
    message:
      "They take over the invite code, and can remove members or delete the squad. You stay as a member.",
    screenTitle: "Transfer ownership",
    success: "{{name}} is now the owner",
    title: "Make {{name}} the owner?",
  },
};
