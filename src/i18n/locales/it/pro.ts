import type { TextsOf } from "@/i18n/texts";

export const pro: TextsOf<"pro"> = {
  pro: {
    title: "Pro",
    intro: "Lascia che i consigli seguano gli strumenti di bordo.",
    features: {
      live: "Regolazioni e terzaroli in diretta dal vento misurato",
      gateways: "NMEA 0183 e NMEA 2000 tramite un gateway Wi-Fi",
      once: "Un solo acquisto, senza abbonamento né account",
    },
    price: "Prezzo",
    priceLoading: "Richiesta allo store…",
    priceMissing: "Lo store non è raggiungibile",
    buy: "Acquista",
    restore: "Ripristina acquisto",
    active: "Attivo",
    inactive: "Non acquistato",
    owned: "Hai Pro.",
    setUp: "Imposta la connessione",
    result: {
      success: "Fatto: Pro è attivo.",
      cancelled: "Annullato. Non è stato addebitato nulla.",
      pending: "In sospeso. Pro si attiva quando lo store conferma il pagamento.",
      failed: "Acquisto non riuscito. Controlla la connessione a internet e riprova.",
    },
    restoreFailed:
      "Ripristino non riuscito. O questo account non ha acquistato Pro, o lo store non è raggiungibile.",
    demo: {
      title: "Store dimostrativo",
      text: "Questa versione usa uno store dimostrativo e non addebita nulla. Scegli cosa risponderà.",
      outcome: {
        success: "Riuscito",
        cancelled: "Annullato",
        pending: "In sospeso",
        failed: "Fallito",
      },
      approve: "Approva il pagamento in sospeso",
      revoke: "Revoca Pro",
    },
  },
  link: {
    title: "Connessione",
    live: "In diretta",
    stale: "Dati degli strumenti non aggiornati",
    following: "Il vento arriva dagli strumenti. Disconnetti per impostarlo a mano.",
    host: "Indirizzo del gateway",
    hostHint: "Un indirizzo IP o un nome, come 192.168.4.1",
    hostHintUdp: "Facoltativo con UDP. Un indirizzo IP esclude gli altri mittenti.",
    port: "Porta",
    portHint: "Vedi il manuale del gateway: molti non usano la 10110",
    transport: "Protocollo",
    transports: { tcp: "TCP", udp: "UDP" },
    format: "Formato",
    formats: { n0183: "NMEA 0183", n2000gw: "Testo gateway NMEA 2000" },
    test: "Prova",
    connect: "Connetti",
    disconnect: "Disconnetti",
    status: "Stato",
    state: {
      idle: "Non connesso",
      connecting: "Connessione…",
      live: "In diretta",
      stale: "Non aggiornato",
      error: "Errore",
    },
    lastSentence: "Ultima frase",
    never: "Ancora nessuna",
    testPassed: "Prova superata: i dati del vento arrivano.",
    testPassedNoWind: "Prova superata: il gateway risponde, ma non dà il vento reale.",
    testFailed: "Prova non riuscita.",
    settingsHint:
      "Se hai negato l’accesso alla rete locale, consentilo a questa app nelle impostazioni del telefono.",
    openSettings: "Apri impostazioni",
    errors: {
      hostEmpty: "Inserisci l’indirizzo del gateway.",
      hostInvalid: "Usa un indirizzo IP come 192.168.4.1, o un nome come gateway.local.",
      portInvalid: "La porta deve essere un numero intero da 1 a 65535.",
    },
    fault: {
      refused: "Il gateway ha rifiutato la connessione. Controlla la porta e se usa TCP o UDP.",
      unknownHost: "Nome non trovato. Controlla come è scritto o usa l’indirizzo IP del gateway.",
      unreachable:
        "Il gateway non è raggiungibile. Collegati al Wi-Fi della barca e controlla l’indirizzo.",
      portInUse: "Un’altra app usa questa porta. Chiudila o usa TCP.",
      closed: "Il gateway ha chiuso la connessione. Forse accetta una sola app alla volta.",
      failed: "Connessione non riuscita. Controlla Wi-Fi, indirizzo e porta.",
      silent: "Non arriva nulla. Controlla la porta e che gli strumenti siano accesi.",
      unreadable:
        "Arrivano dati, ma non sono testo NMEA. Controlla il formato di uscita del gateway.",
      otherFormat: "Il gateway invia l’altro formato. Cambia Formato e riprova.",
      badChecksum:
        "I checksum sono errati o mancanti. Controlla baud rate e impostazione del checksum sul gateway.",
      noWind:
        "Arrivano dati, ma non il vento. Controlla il sensore del vento e i filtri del gateway.",
      noWaterSpeed:
        "Arriva il vento apparente, ma non la velocità sull’acqua, che serve per il vento reale. Controlla il log.",
    },
  },
};
