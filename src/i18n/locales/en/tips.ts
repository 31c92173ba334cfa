export const tips = {
  tips: {
    storm: {
      title: "Storm: do not go out",
      text: "This is beyond this guide. At sea, use storm tactics, clip everyone on and tell the coastguard early.",
    },
    gale: {
      title: "Gale: stay in",
      text: "At sea, set storm sails or heave to. Shut the hatches, and keep off a lee shore and harbour bars.",
    },
    nearGale: {
      title: "Near gale",
      text: "For strong crews and prepared boats only. Clip on and plan for shelter.",
    },
    noWind: {
      title: "Too little wind to sail",
      text: "Trim hardly matters. Watch your drift, and have the engine or the anchor ready.",
    },
    stayInPort: {
      title: "Consider staying in port or reducing genoa further",
      text: "Already out? Set the smallest sails and keep sea room. Run for shelter only if the entrance is safe.",
    },
    gybe: {
      title: "Accidental gybe risk",
      text: "Heads down, and keep clear of the boom and main sheet. If the wind gets behind the main, or a genoa on the boom’s side starts to cross, head up a little.",
    },
    gybeHeavy: {
      title: "Accidental gybe risk",
      text: "Heads down, and keep clear of the boom and main sheet. If the wind gets behind the main, or the genoa starts to cross, head up a little. In this wind, tack round instead of gybing.",
    },
    preventer: {
      title: "Rig a preventer",
      text: "Lead it from the boom’s end to the bow and back to the cockpit. Keep it on for small corrections. Release it only for a planned gybe or a turn to a reach.",
    },
    turningUp: {
      title: "It feels lighter than it is",
      text: "The wind over the deck rises sharply when you turn upwind. Keep the reefs in.",
    },
    turningUpReef: {
      title: "Reef before you turn upwind",
      text: "It feels lighter than it is. Upwind, this same wind needs another reef.",
    },
    turningUpTooMuch: {
      title: "Too much wind to beat back",
      text: "It feels lighter than it is. Upwind, this same wind needs more reefs than the main has.",
    },
    heel: {
      title: "Watch the heel",
      text: "Past 20 to 25° of heel, or with a heavy helm, ease the main and reef.",
    },
    heelDownwind: {
      title: "Watch for rolling and heel",
      text: "Downwind, heavy rolling or hard steering means it is time to reef.",
    },
    strongWind: {
      title: "Strong wind: lifejackets on",
      text: "Clip on. This is not a day for beginners without an instructor.",
    },
    changeHeadsail: {
      title: "Change to a smaller headsail",
      text: "Do it now, while the foredeck is manageable. For this wind: {{sail}}, or the smallest you carry.",
    },
    lastReef: {
      title: "That is your last reef",
      text: "Decide now where you will go if it builds.",
    },
    stormJib: {
      title: "Use a storm jib if you have one",
      text: "A deeply rolled genoa points badly.",
    },
    inIrons: {
      title: "Keep clear of boom and sheets",
      text: "They flog in irons. If you have stopped, ease the main and back the genoa until the bow falls off.",
    },
    reefSoon: {
      title: "The next reef is close",
      text: "Put it in now if the wind is building, it is getting dark or the crew is tired.",
    },
    gooseWing: {
      title: "Goose-winging: preventer first",
      text: "Rig the preventer, then set the genoa opposite the main.",
    },
    gooseWingPole: {
      title: "Goose-winging needs a pole",
      text: "Rig the preventer first. At this angle the genoa stands opposite the main only on a pole.",
    },
    gooseWingHeavy: {
      title: "Goose-winging is risky now",
      text: "In this wind, do it only with the preventer, a pole and a practised crew.",
    },
    gennaker: {
      title: "A gennaker would help",
      text: "It is best from 110 to 150°. Drop it behind the main before the wind reaches {{fresh}}.",
    },
    lightAir: {
      title: "Light air",
      text: "Ease everything a little and put the crew to leeward. Use small helm movements, and do not pinch.",
    },
    lookout: {
      title: "Keep a lookout",
      text: "Look under the genoa often. Wind against tide, waves and squalls call for reefing earlier.",
    },
  },
} as const;
