export const telltales = {
  telltales: {
    rule: "Close-hauled, steer to the telltales. On a reach, hold your course and trim to them.",
    key: "Inside is windward, drawn solid. Outside is leeward, drawn dotted.",
    feather: "In this wind, a slight lift is a fair way to shed a gust.",
    hang: "In under about {{telltalesHang}}, or when wet, telltales hang whatever you do.",
    rolledAway:
      "With the genoa part-furled, its telltales may be rolled away. Trim to the first flutter of the luff.",
    state: {
      insideLifting: "Inside lifting",
      outsideLifting: "Outside lifting or drooping",
      bothStreaming: "Both streaming",
      leechStalling: "Main leech telltale stalling",
      topDiffers: "Top differs from bottom",
    },
    inIrons: {
      insideLifting: {
        means: "You are head to wind.",
        action: "Bear away. Sheeting in will not help.",
      },
      outsideLifting: {
        means: "There is no flow on either side.",
        action: "Get moving, then read them.",
      },
      bothStreaming: {
        means: "The sail is flapping, not driving.",
        action: "Bear away until it fills.",
      },
      leechStalling: {
        means: "The main is flapping or pinned in.",
        action: "Ease the sheet so that the bow can fall off.",
      },
      topDiffers: { means: "It means nothing yet.", action: "Leave the car alone." },
    },
    closeHauled: {
      insideLifting: { means: "You are pinching.", action: "Bear away a few degrees." },
      outsideLifting: {
        means: "You are too low, and the sail is stalled.",
        action: "Head up. In light air, ease a little first.",
      },
      bothStreaming: {
        means: "You are in the groove.",
        action: "Hold it. Edge up until the inside one just flicks.",
      },
      leechStalling: {
        means: "The leech is too closed. Stalling some of the time is normal.",
        action: "Ease the sheet a little and raise the traveller.",
      },
      topDiffers: {
        means:
          "If the top inside one lifts first there is too much twist; if the bottom one, too little.",
        action: "Top first: move the car forward. Bottom first: move it aft.",
      },
    },
    closeReach: {
      insideLifting: { means: "The sail is under-trimmed.", action: "Sheet in until it streams." },
      outsideLifting: {
        means: "The sail is over-trimmed.",
        action: "Ease until the inside one lifts, then take a little back.",
      },
      bothStreaming: { means: "The trim is right.", action: "Check again after each shift." },
      leechStalling: {
        means: "The main is over-trimmed.",
        action: "Drop the traveller or ease the sheet, then the vang.",
      },
      topDiffers: {
        means: "If the top lifts first, the eased sheet has opened the leech.",
        action: "Top first: move the car forward and outboard. Bottom first: move it aft a little.",
      },
    },
    beamReach: {
      insideLifting: { means: "The sheet is eased too far.", action: "Sheet in." },
      outsideLifting: {
        means: "The sail is over-trimmed, the usual fault.",
        action: "Ease well out.",
      },
      bothStreaming: { means: "The trim is right.", action: "Try easing a little more." },
      leechStalling: {
        means: "The boom is too far in, or the vang too hard.",
        action: "Ease the sheet until the luff lifts. If only the top stalls, ease the vang.",
      },
      topDiffers: {
        means: "The top usually lifts first here.",
        action:
          "Top first: move the car forward and outboard, then trim to the middle pair. Bottom first: move it aft.",
      },
    },
    broadReach: {
      insideLifting: { means: "The sheet is eased too far.", action: "Sheet in a little." },
      outsideLifting: {
        means: "The sail is over-trimmed or, past about 135°, shadowed by the main.",
        action: "Ease. If it still hangs, head up 10°.",
      },
      bothStreaming: { means: "The sail is still drawing.", action: "Hold it." },
      leechStalling: {
        means: "This is normal once the boom is right out.",
        action: "If it is not, ease the sheet. Set the vang by the top batten.",
      },
      topDiffers: {
        means: "The top of the sail twists off.",
        action: "Move the car well forward. Trim to the middle pair and accept the rest.",
      },
    },
    running: {
      insideLifting: {
        means: "The flow has gone, so it tells you little.",
        action: "Watch the masthead vane.",
      },
      outsideLifting: {
        means: "The genoa is blanketed. If it crosses by itself, a gybe is near.",
        action:
          "Do not bear away. Head up or goose-wing. If a goose-winged genoa folds, pole it out or bring it back to the boom’s side.",
      },
      bothStreaming: {
        means: "This is rare. You are probably reaching.",
        action: "Check the wind angle.",
      },
      leechStalling: {
        means: "This is normal: the sail is being pushed.",
        action: "Leave it. Check the vang and the preventer.",
      },
      topDiffers: {
        means: "They tell you nothing on a run.",
        action: "If the top sags forward and she rolls, firm the vang and move the car forward.",
      },
    },
  },
} as const;
