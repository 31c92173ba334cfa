import type { TextsOf } from "@/i18n/texts";

export const trim: TextsOf<"trim"> = {
  pointOfSail: {
    inIrons: "Proa al viento",
    closeHauled: "Ceñida",
    closeReach: "Descuartelar",
    beamReach: "Través",
    broadReach: "Largo",
    running: "Popa",
  },
  tack: {
    name: { port: "Amurado a babor", starboard: "Amurado a estribor" },
    title: "Tu amura",
    explain: "Explica la amura",
    windSide: {
      port: "El viento entra por babor: tu izquierda, mirando a proa.",
      starboard: "El viento entra por estribor: tu derecha, mirando a proa.",
    },
    boomSide: { port: "La botavara está a babor.", starboard: "La botavara está a estribor." },
    boomAmidships: "Proa al viento, la botavara oscila en torno a la crujía.",
    noSide:
      "El viento viene en línea con el barco, por ninguna banda, así que se mantiene la última amura.",
    boomDecides:
      "Tan cerca de la popa cerrada, el reglamento de abordajes se guía por la botavara: tu amura es la banda opuesta a la mayor. Mira la botavara.",
    otherHeading: "En la otra amura, el mismo ángulo al viento es el rumbo {{heading}}°.",
    noVerdict: "Esto nombra tu amura. No dice quién debe ceder el paso.",
  },
  trim: {
    twa: "Ángulo",
    wind: "Viento",
    reefs: "Rizos",
    situation: "{{pointOfSail}} · {{angle}}° · {{speed}}",
    dial: "Dirección del viento",
    dialValue: "{{angle}}°, {{tack}}, {{pointOfSail}}",
    apparentEstimated: "Viento aparente, estimado",
    apparentMeasured: "Viento aparente, medido",
    bearAway: "Arribar",
    nothingToTrim: "Aún nada que trimar",
    bearAwayText:
      "Las velas no portan tan cerca del viento. Hay que arribar: aleja la proa del viento hasta que se llenen.",
    main: "Mayor",
    genoa: "Génova",
    changedSince: "Marcado: lo que cambia desde {{angle}}° con {{speed}}.",
    changedSinceOtherTack:
      "Marcado: lo que cambia desde {{angle}}° en la otra amura con {{speed}}.",
    reefsChanged: "Los rizos aconsejados pasan de {{from}} a {{to}}.",
    opensSafety: "Abre Seguridad",
  },
  adjust: {
    pull: "Cazar",
    ease: "Amollar",
    up: "Subir",
    down: "Bajar",
    forward: "A proa",
    aft: "A popa",
    rig: "Montar",
    release: "Soltar",
    rollIn: "Enrollar",
    unroll: "Desenrollar",
    changeDown: "Vela menor",
    changeUp: "Vela más grande",
    otherSide: "A la otra banda",
  },
  settings: {
    "main-sheet": {
      hardOn: "Cazada a tope",
      easedLittle: "Algo amollada",
      halfOut: "A medio amollar",
      wellEased: "Bien amollada",
      fullyEased: "Amollada del todo",
    },
    "main-traveller": {
      windward: "A barlovento",
      windwardNotCritical: "Algo a barlovento (no es crítico)",
      centre: "Centrado",
      leeward: "A sotavento",
      wellDown: "Muy a sotavento",
    },
    "main-vang": { light: "Suave", firm: "Firme" },
    "main-outhaul": { eased: "Amollado", medium: "Medio", tight: "Tenso" },
    "main-cunningham": { off: "Suelto", on: "Tenso" },
    "main-backstay": { eased: "Amollado", medium: "Medio", tight: "Tenso" },
    "main-preventer": { off: "No hace falta", on: "Aconsejada" },
    "genoa-sheet": {
      hardOn: "Cazada a tope",
      nearlyHardOn: "Casi a tope",
      easedLittle: "Algo amollada",
      halfOut: "A medio amollar",
      wellEased: "Bien amollada",
      fullyEased: "Amollada del todo",
      gooseWinged: "A orejas de burro",
    },
    "genoa-leadCar": {
      normal: "Marca habitual",
      littleForward: "Algo a proa",
      forward: "A proa",
      wellForward: "Muy a proa",
      fullyForward: "Todo a proa",
    },
    "genoa-halyard": { eased: "Amollada", medium: "Media", tight: "Tensa" },
    "genoa-furl": {
      furled: "{{percent}} % enrollado",
      fullGenoa: "Génova entero",
      smallerGenoa: "Génova menor",
      workingJib: "Foque",
      heavyJib: "Foque de viento duro",
      stormJib: "Tormentín",
    },
  },
  why: {
    sheetCloseHauled: "En ceñida, la vela solo porta si va bien cazada.",
    sheetCloseReach: "A un descuartelar el viento entra algo más abierto, y la vela lo acompaña.",
    sheetBeamReach: "Con el viento de través, la vela tira mejor a medio abrir.",
    sheetBroadReach: "Con el viento a popa del través, una vela cazada solo escora el barco.",
    mainSheetRunning: "En popa el viento empuja la vela, así que ponla perpendicular a él.",
    genoaSheetLight: "En ceñida con menos de {{light}}, una escota a tope deja la vela en pérdida.",
    genoaSheetRunning:
      "En popa, el génova debe ir muy abierto para coger viento fuera de la mayor.",
    genoaBlanketed: "Tan en popa, la mayor desventa el génova, así que pasa a la otra banda.",
    tooWindyToGooseWing:
      "Con tanto viento es difícil controlar las orejas de burro, así que el génova sigue en la banda de la botavara.",
    travellerLight:
      "Con menos de {{light}}, el carro alto centra la botavara sin cerrar la baluma.",
    travellerLightOffWind:
      "Con menos de {{light}} el carro queda algo alto, lo que mantiene abierta la baluma.",
    travellerPowered:
      "En ceñida con {{light}} a {{moderate}}, el barco tiene justo la potencia que necesita.",
    travellerCloseReach:
      "A un descuartelar con {{light}} a {{moderate}}, el carro abre la botavara.",
    travellerFresh:
      "En ceñida con más de {{moderate}}, bajar el carro reduce la escora y el timón.",
    travellerStrong: "Desde {{strong}} en ceñida, la mayor debe soltar mucha potencia.",
    travellerOffWind:
      "En rumbos abiertos con este viento, la botavara va fuera y el carro la sigue.",
    vangCloseHauled: "En ceñida, la escota ya sujeta la botavara abajo.",
    vangOffWind: "Con la escota amollada, solo la contra impide que suba la botavara.",
    flatUpwind: "Ciñendo con más de {{moderate}}, las velas planas escoran menos el barco.",
    flatterOnBeam:
      "De través con más de {{moderate}}, algo menos de bolsa mantiene el barco adrizado.",
    someDepthUpwind: "Ciñendo con hasta {{moderate}}, hace falta algo de bolsa para andar.",
    deepOnBeam: "De través con hasta {{moderate}}, una vela embolsada empuja más.",
    deepDownwind: "En rumbos portantes, una vela embolsada empuja más.",
    deepInLightWind: "Con menos de {{light}}, una vela embolsada y blanda empuja más.",
    luffBlownAft: "Con más de {{fresh}} la bolsa se va a popa, y un grátil tenso la devuelve.",
    cunninghamNotNeeded: "Hasta {{fresh}}, la driza basta para alisar el grátil.",
    halyardModerate: "Con {{light}} a {{fresh}}, basta con que el grátil quede liso.",
    gybePossible:
      "Más allá de {{preventerAngle}}°, una ola o un role pueden trasluchar la botavara.",
    gybeUnlikely: "Hasta {{preventerAngle}}°, el viento mantiene la botavara en su banda.",
    carNormal: "En ceñida y sin enrollar, la escota tira por igual desde la marca habitual.",
    carEased: "Al amollar la escota sube el puño, y el carro va a proa para sujetarlo.",
    carFurled: "Al enrollar, el puño de escota avanza y el carro lo sigue.",
    carEasedAndFurled:
      "La escota va amollada y la vela enrollada, y ambas cosas llevan el carro a proa.",
    genoaFull: "A este rumbo, este viento aún no pide menos vela de proa.",
    genoaRolled: "El génova pierde un 15 % por cada rizo que pide este viento, hasta el 60 %.",
    genoaChanged:
      "Sin enrollador, pasa a una vela de proa menor por cada rizo que pide este viento.",
  },
};
