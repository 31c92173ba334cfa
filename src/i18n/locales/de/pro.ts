import type { TextsOf } from "@/i18n/texts";

export const pro: TextsOf<"pro"> = {
  pro: {
    title: "Pro",
    intro: "Der Rat folgt den Instrumenten deines Boots.",
    features: {
      live: "Laufender Rat zu Trimm und Reffen nach dem gemessenen Wind",
      gateways: "NMEA 0183 und NMEA 2000 über ein WLAN-Gateway",
      once: "Einmal kaufen, ohne Abo und ohne Konto",
    },
    price: "Preis",
    priceLoading: "Der Store wird gefragt …",
    priceMissing: "Der Store ist nicht erreichbar",
    buy: "Kaufen",
    restore: "Kauf wiederherstellen",
    active: "Aktiv",
    inactive: "Nicht gekauft",
    owned: "Du hast Pro.",
    setUp: "Verbindung einrichten",
    result: {
      success: "Erfolgreich: Pro ist aktiv.",
      cancelled: "Abgebrochen. Es wurde nichts berechnet.",
      pending: "Ausstehend. Pro wird aktiv, sobald der Store die Zahlung bestätigt.",
      failed: "Der Kauf ist fehlgeschlagen. Prüfe die Internetverbindung und versuche es erneut.",
    },
    restoreFailed:
      "Wiederherstellen fehlgeschlagen. Entweder hat dieses Store-Konto Pro nicht gekauft, oder der Store ist nicht erreichbar.",
    demo: {
      title: "Demo-Store",
      text: "Diese Version nutzt einen Demo-Store und berechnet nichts. Wähle, was er antwortet.",
      outcome: { success: "Erfolg", cancelled: "Abbruch", pending: "Ausstehend", failed: "Fehler" },
      approve: "Ausstehende Zahlung bestätigen",
      revoke: "Pro entziehen",
    },
  },
  link: {
    title: "Verbindung",
    live: "Live",
    stale: "Instrumentendaten veraltet",
    following:
      "Der Wind kommt von deinen Instrumenten. Trenne die Verbindung, um ihn von Hand einzustellen.",
    host: "Adresse des Gateways",
    hostHint: "Eine IP-Adresse oder ein Name, etwa 192.168.4.1",
    hostHintUdp: "Bei UDP optional. Eine IP-Adresse schließt andere Sender aus.",
    port: "Port",
    portHint: "Siehe Handbuch des Gateways: Viele nutzen nicht 10110",
    transport: "Protokoll",
    transports: { tcp: "TCP", udp: "UDP" },
    format: "Datenformat",
    formats: { n0183: "NMEA 0183", n2000gw: "NMEA 2000 als Gateway-Text" },
    test: "Testen",
    connect: "Verbinden",
    disconnect: "Trennen",
    status: "Status",
    state: {
      idle: "Nicht verbunden",
      connecting: "Verbindet …",
      live: "Live",
      stale: "Veraltet",
      error: "Fehler",
    },
    lastSentence: "Letzter Datensatz",
    never: "Noch keiner",
    testPassed: "Test bestanden: Winddaten kommen an.",
    testPassedNoWind: "Test bestanden: Das Gateway antwortet, liefert aber keinen wahren Wind.",
    testFailed: "Test fehlgeschlagen.",
    settingsHint:
      "Falls du den Zugriff auf das lokale Netzwerk abgelehnt hast, erlaube ihn dieser App in den Einstellungen des Telefons.",
    openSettings: "Einstellungen öffnen",
    errors: {
      hostEmpty: "Gib die Adresse des Gateways ein.",
      hostInvalid: "Nutze eine IP-Adresse wie 192.168.4.1 oder einen Namen wie gateway.local.",
      portInvalid: "Der Port muss eine ganze Zahl von 1 bis 65535 sein.",
    },
    fault: {
      refused:
        "Das Gateway hat die Verbindung abgelehnt. Prüfe den Port und ob es TCP oder UDP nutzt.",
      unknownHost:
        "Dieser Name wurde nicht gefunden. Prüfe die Schreibweise oder nutze die IP-Adresse des Gateways.",
      unreachable: "Das Gateway ist nicht erreichbar. Geh ins Bord-WLAN und prüfe die Adresse.",
      portInUse: "Eine andere App belegt diesen Port. Schließe sie oder nutze TCP.",
      closed:
        "Das Gateway hat die Verbindung beendet. Vielleicht erlaubt es nur eine App zugleich.",
      failed: "Die Verbindung ist fehlgeschlagen. Prüfe WLAN, Adresse und Port.",
      silent: "Es kommt nichts an. Prüfe den Port und ob die Instrumente eingeschaltet sind.",
      unreadable: "Es kommen Daten an, aber kein NMEA-Text. Prüfe das Ausgabeformat des Gateways.",
      otherFormat:
        "Das Gateway sendet das andere Format. Wechsle das Datenformat und versuche es erneut.",
      badChecksum:
        "Prüfsummen sind falsch oder fehlen. Prüfe Baudrate und Prüfsummen-Einstellung des Gateways.",
      noWind:
        "Es kommen Daten an, aber kein Wind. Prüfe den Windgeber und die Filter des Gateways.",
      noWaterSpeed:
        "Der scheinbare Wind kommt an, aber keine Fahrt durchs Wasser, die der wahre Wind braucht. Prüfe die Logge.",
    },
  },
};
