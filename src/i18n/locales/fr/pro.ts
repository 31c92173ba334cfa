import type { TextsOf } from "@/i18n/texts";

export const pro: TextsOf<"pro"> = {
  pro: {
    title: "Pro",
    intro: "Laissez les conseils suivre les instruments du bord.",
    features: {
      live: "Réglages et ris en direct d’après le vent mesuré",
      gateways: "NMEA 0183 et NMEA 2000 par une passerelle Wi-Fi",
      once: "Un seul achat, sans abonnement ni compte",
    },
    price: "Prix",
    priceLoading: "Interrogation de la boutique…",
    priceMissing: "La boutique est injoignable",
    buy: "Acheter",
    restore: "Restaurer l’achat",
    active: "Actif",
    inactive: "Non acheté",
    owned: "Vous avez Pro.",
    setUp: "Configurer la connexion",
    result: {
      success: "Réussi : Pro est actif.",
      cancelled: "Annulé. Rien n’a été débité.",
      pending: "En attente. Pro s’activera quand la boutique confirmera le paiement.",
      failed: "L’achat a échoué. Vérifiez votre connexion à internet et réessayez.",
    },
    restoreFailed:
      "La restauration a échoué. Soit ce compte n’a pas acheté Pro, soit la boutique est injoignable.",
    demo: {
      title: "Boutique de démonstration",
      text: "Cette version utilise une boutique de démonstration et ne débite rien. Choisissez sa réponse.",
      outcome: { success: "Réussi", cancelled: "Annulé", pending: "En attente", failed: "Échec" },
      approve: "Valider le paiement en attente",
      revoke: "Révoquer Pro",
    },
  },
  link: {
    title: "Connexion",
    live: "En direct",
    stale: "Données des instruments périmées",
    following: "Le vent vient de vos instruments. Déconnectez pour le régler à la main.",
    host: "Adresse de la passerelle",
    hostHint: "Une adresse IP ou un nom, comme 192.168.4.1",
    hostHintUdp: "Facultatif en UDP. Une adresse IP écarte les autres émetteurs.",
    port: "Port",
    portHint: "Voir le manuel de la passerelle : beaucoup n’utilisent pas 10110",
    transport: "Protocole",
    transports: { tcp: "TCP", udp: "UDP" },
    format: "Format",
    formats: { n0183: "NMEA 0183", n2000gw: "Texte de passerelle NMEA 2000" },
    test: "Tester",
    connect: "Connecter",
    disconnect: "Déconnecter",
    status: "État",
    state: {
      idle: "Non connecté",
      connecting: "Connexion…",
      live: "En direct",
      stale: "Périmé",
      error: "Erreur",
    },
    lastSentence: "Dernière phrase",
    never: "Aucune encore",
    testPassed: "Test réussi : les données de vent arrivent.",
    testPassedNoWind: "Test réussi : la passerelle répond, mais ne donne pas le vent réel.",
    testFailed: "Le test a échoué.",
    settingsHint:
      "Si vous avez refusé l’accès au réseau local, autorisez-le pour cette app dans les réglages du téléphone.",
    openSettings: "Ouvrir les réglages",
    errors: {
      hostEmpty: "Saisissez l’adresse de la passerelle.",
      hostInvalid: "Utilisez une adresse IP comme 192.168.4.1, ou un nom comme gateway.local.",
      portInvalid: "Le port doit être un entier de 1 à 65535.",
    },
    fault: {
      refused:
        "La passerelle a refusé la connexion. Vérifiez le port, et si elle utilise TCP ou UDP.",
      unknownHost:
        "Ce nom est introuvable. Vérifiez l’orthographe ou utilisez l’adresse IP de la passerelle.",
      unreachable:
        "La passerelle est injoignable. Rejoignez le Wi-Fi du bord et vérifiez l’adresse.",
      portInUse: "Une autre app écoute sur ce port. Fermez-la ou utilisez TCP.",
      closed: "La passerelle a fermé la connexion. Elle n’accepte peut-être qu’une app à la fois.",
      failed: "La connexion a échoué. Vérifiez le Wi-Fi, l’adresse et le port.",
      silent: "Rien n’arrive. Vérifiez le port, et que les instruments sont allumés.",
      unreadable:
        "Des données arrivent, mais pas du texte NMEA. Vérifiez le format de sortie de la passerelle.",
      otherFormat: "La passerelle envoie l’autre format. Changez de format et réessayez.",
      badChecksum:
        "Les sommes de contrôle sont fausses ou absentes. Vérifiez le débit et ce réglage sur la passerelle.",
      noWind:
        "Des données arrivent, mais pas de vent. Vérifiez la girouette-anémomètre et les filtres de la passerelle.",
      noWaterSpeed:
        "Le vent apparent arrive, mais pas la vitesse surface, nécessaire au vent réel. Vérifiez le loch.",
    },
  },
};
