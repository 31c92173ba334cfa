import type { TextsOf } from "@/i18n/texts";

export const trim: TextsOf<"trim"> = {
  pointOfSail: {
    inIrons: "Im Wind (abfallen)",
    closeHauled: "Hart am Wind",
    closeReach: "Am Wind",
    beamReach: "Halber Wind",
    broadReach: "Raumschots",
    running: "Vor dem Wind",
  },
  tack: {
    name: { port: "Wind von Backbord", starboard: "Wind von Steuerbord" },
    title: "Deine Windseite",
    explain: "Erklärt die Windseite",
    windSide: {
      port: "Der Wind kommt von Backbord: von links, mit Blick zum Bug.",
      starboard: "Der Wind kommt von Steuerbord: von rechts, mit Blick zum Bug.",
    },
    boomSide: {
      port: "Der Großbaum steht an Backbord.",
      starboard: "Der Großbaum steht an Steuerbord.",
    },
    boomAmidships: "Im Wind pendelt der Großbaum um die Mittschiffslinie.",
    noSide:
      "Der Wind kommt genau in Längsrichtung, von keiner Seite. Daher bleibt die letzte Windseite stehen.",
    boomDecides:
      "So platt vor dem Wind richten sich die Ausweichregeln nach dem Großbaum: Luv ist die Seite gegenüber dem Großsegel. Sieh auf den Baum.",
    otherHeading: "Nach der Wende liegt derselbe Windwinkel auf Kurs {{heading}}° an.",
    noVerdict: "Hier steht, von welcher Seite der Wind kommt, nicht wer ausweichen muss.",
  },
  trim: {
    twa: "Winkel",
    wind: "Wind",
    reefs: "Reffs",
    situation: "{{pointOfSail}} · {{angle}}° · {{speed}}",
    dial: "Windrichtung",
    dialValue: "{{angle}}°, {{tack}}, {{pointOfSail}}",
    apparentEstimated: "Scheinbarer Wind, geschätzt",
    apparentMeasured: "Scheinbarer Wind, gemessen",
    bearAway: "Abfallen",
    nothingToTrim: "Noch nichts zu trimmen",
    bearAwayText:
      "So hoch am Wind ziehen die Segel nicht. Dreh den Bug vom Wind weg, bis sie sich füllen.",
    main: "Großsegel",
    genoa: "Genua",
    changedSince: "Markiert: was sich seit {{angle}}° bei {{speed}} ändert.",
    changedSinceOtherTack:
      "Markiert: was sich seit {{angle}}° mit Wind von der anderen Seite bei {{speed}} ändert.",
    reefsChanged: "Die Zahl der Reffs ging von {{from}} auf {{to}}.",
    opensSafety: "Öffnet Sicherheit",
  },
  adjust: {
    pull: "Dichter",
    ease: "Fieren",
    up: "Nach Luv",
    down: "Nach Lee",
    forward: "Nach vorn",
    aft: "Nach achtern",
    rig: "Setzen",
    release: "Lösen",
    rollIn: "Einrollen",
    unroll: "Ausrollen",
    changeDown: "Kleineres Segel",
    changeUp: "Größeres Segel",
    otherSide: "Andere Seite",
  },
  settings: {
    "main-sheet": {
      hardOn: "Ganz dichtgeholt",
      easedLittle: "Leicht gefiert",
      halfOut: "Halb gefiert",
      wellEased: "Weit gefiert",
      fullyEased: "Ganz gefiert",
    },
    "main-traveller": {
      windward: "Nach Luv",
      windwardNotCritical: "Etwas nach Luv (unkritisch)",
      centre: "Mittschiffs",
      leeward: "Nach Lee",
      wellDown: "Weit nach Lee",
    },
    "main-vang": { light: "Leicht", firm: "Fest" },
    "main-outhaul": { eased: "Gefiert", medium: "Mittel", tight: "Durchgesetzt" },
    "main-cunningham": { off: "Lose", on: "Durchgesetzt" },
    "main-backstay": { eased: "Gefiert", medium: "Mittel", tight: "Durchgesetzt" },
    "main-preventer": { off: "Nicht nötig", on: "Empfohlen" },
    "genoa-sheet": {
      hardOn: "Ganz dichtgeholt",
      nearlyHardOn: "Fast ganz dicht",
      easedLittle: "Leicht gefiert",
      halfOut: "Halb gefiert",
      wellEased: "Weit gefiert",
      fullyEased: "Ganz gefiert",
      gooseWinged: "Schmetterling",
    },
    "genoa-leadCar": {
      normal: "Grundstellung",
      littleForward: "Etwas nach vorn",
      forward: "Nach vorn",
      wellForward: "Weit nach vorn",
      fullyForward: "Ganz vorn",
    },
    "genoa-halyard": { eased: "Gefiert", medium: "Mittel", tight: "Durchgesetzt" },
    "genoa-furl": {
      furled: "{{percent}} % eingerollt",
      fullGenoa: "Volle Genua",
      smallerGenoa: "Kleinere Genua",
      workingJib: "Arbeitsfock",
      heavyJib: "Starkwindfock",
      stormJib: "Sturmfock",
    },
  },
  why: {
    sheetCloseHauled: "Hart am Wind zieht das Segel nur, wenn es ganz dicht ist.",
    sheetCloseReach: "Am Wind fällt der Wind etwas raumer ein, und das Segel folgt ihm nach außen.",
    sheetBeamReach: "Bei halbem Wind zieht das Segel etwa halb gefiert am besten.",
    sheetBroadReach:
      "Kommt der Wind achterlicher als querab, krängt ein zu dichtes Segel das Boot nur.",
    mainSheetRunning: "Vor dem Wind wird das Segel geschoben, also stell es quer zum Wind.",
    genoaSheetLight: "Hart am Wind reißt unter {{light}} bei harter Schot die Strömung ab.",
    genoaSheetRunning: "Vor dem Wind muss die Genua ganz hinaus, um neben dem Groß Wind zu fangen.",
    genoaBlanketed:
      "So platt vor dem Wind deckt das Groß die Genua ab, daher kommt sie auf die andere Seite.",
    tooWindyToGooseWing:
      "Bei so viel Wind ist Schmetterling schwer zu beherrschen, daher bleibt die Genua auf der Baumseite.",
    travellerLight:
      "Unter {{light}} bringt der Schlitten in Luv den Baum zur Mitte, ohne das Achterliek zu schließen.",
    travellerLightOffWind:
      "Unter {{light}} bleibt der Schlitten etwas in Luv, das hält das Achterliek offen.",
    travellerPowered:
      "Hart am Wind hat das Boot bei {{light}} bis {{moderate}} genau den Druck, den es braucht.",
    travellerCloseReach:
      "Am Wind lässt der Schlitten bei {{light}} bis {{moderate}} den Baum nach außen.",
    travellerFresh:
      "Hart am Wind mindert der Schlitten in Lee bei über {{moderate}} Krängung und Ruderdruck.",
    travellerStrong: "Ab {{strong}} muss das Groß an der Kreuz viel Druck abgeben.",
    travellerOffWind:
      "Mit offenen Schoten steht der Baum bei diesem Wind außen, und der Schlitten folgt ihm.",
    vangCloseHauled: "Hart am Wind hält schon die Schot den Baum unten.",
    vangOffWind: "Bei gefierter Schot hindert nur der Niederholer den Baum am Steigen.",
    flatUpwind: "Am Wind krängen flache Segel das Boot bei über {{moderate}} weniger.",
    flatterOnBeam: "Bei halbem Wind über {{moderate}} hält etwas weniger Bauch das Boot aufrecht.",
    someDepthUpwind: "Am Wind braucht das Boot bis {{moderate}} etwas Bauch für den Vortrieb.",
    deepOnBeam: "Bei halbem Wind bis {{moderate}} zieht ein bauchiges Segel am besten.",
    deepDownwind: "Auf raumen Kursen zieht ein bauchiges Segel am besten.",
    deepInLightWind: "Unter {{light}} zieht ein bauchiges, weiches Segel am besten.",
    luffBlownAft:
      "Über {{fresh}} wandert der Bauch nach achtern, und ein straffes Vorliek holt ihn zurück.",
    cunninghamNotNeeded: "Bis {{fresh}} hält das Fall allein das Vorliek glatt.",
    halyardModerate: "Bei {{light}} bis {{fresh}} muss das Vorliek nur glatt sein.",
    gybePossible:
      "Über {{preventerAngle}}° kann eine Welle oder ein Dreher den Baum überkommen lassen.",
    gybeUnlikely: "Bis {{preventerAngle}}° hält der Wind den Baum auf seiner Seite.",
    carNormal:
      "Hart am Wind und nicht eingerollt zieht die Schot aus der Grundstellung gleichmäßig.",
    carEased:
      "Bei gefierter Schot steigt das Schothorn, und der Holepunkt geht nach vorn, um es unten zu halten.",
    carFurled: "Beim Einrollen wandert das Schothorn nach vorn, und der Holepunkt folgt.",
    carEasedAndFurled:
      "Die Schot ist gefiert und das Segel eingerollt; beides bringt den Holepunkt nach vorn.",
    genoaFull: "Auf diesem Kurs verlangt dieser Wind noch kein kleineres Vorsegel.",
    genoaRolled:
      "Die Genua verliert 15 % für jedes Reff, das dieser Wind verlangt, höchstens 60 %.",
    genoaChanged:
      "Ohne Rollreffanlage kommt für jedes Reff, das dieser Wind verlangt, das nächstkleinere Vorsegel.",
  },
};
