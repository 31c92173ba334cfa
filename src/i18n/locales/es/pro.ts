import type { TextsOf } from "@/i18n/texts";

export const pro: TextsOf<"pro"> = {
  pro: {
    title: "Pro",
    intro: "Deja que los consejos sigan a los instrumentos del barco.",
    features: {
      live: "Trimado y rizos en directo según el viento medido",
      gateways: "NMEA 0183 y NMEA 2000 mediante una pasarela wifi",
      once: "Una sola compra, sin suscripción ni cuenta",
    },
    price: "Precio",
    priceLoading: "Consultando la tienda…",
    priceMissing: "No se puede contactar con la tienda",
    buy: "Comprar",
    restore: "Restaurar compra",
    active: "Activo",
    inactive: "Sin comprar",
    owned: "Tienes Pro.",
    setUp: "Configurar la conexión",
    result: {
      success: "Hecho: Pro está activo.",
      cancelled: "Cancelado. No se ha cobrado nada.",
      pending: "Pendiente. Pro se activará cuando la tienda confirme el pago.",
      failed: "La compra ha fallado. Revisa tu conexión a internet e inténtalo de nuevo.",
    },
    restoreFailed:
      "No se pudo restaurar. O esta cuenta de la tienda no ha comprado Pro, o no se puede contactar con la tienda.",
    demo: {
      title: "Tienda de prueba",
      text: "Esta versión usa una tienda de prueba y no cobra nada. Elige qué responderá.",
      outcome: { success: "Éxito", cancelled: "Cancelado", pending: "Pendiente", failed: "Fallo" },
      approve: "Aprobar el pago pendiente",
      revoke: "Revocar Pro",
    },
  },
  link: {
    title: "Conexión",
    live: "En directo",
    stale: "Datos de instrumentos desactualizados",
    following: "El viento viene de tus instrumentos. Desconecta para fijarlo a mano.",
    host: "Dirección de la pasarela",
    hostHint: "Una dirección IP o un nombre, como 192.168.4.1",
    hostHintUdp: "Opcional con UDP. Una dirección IP excluye a otros emisores.",
    port: "Puerto",
    portHint: "Mira el manual de la pasarela: muchas no usan el 10110",
    transport: "Protocolo",
    transports: { tcp: "TCP", udp: "UDP" },
    format: "Formato",
    formats: { n0183: "NMEA 0183", n2000gw: "Texto de pasarela NMEA 2000" },
    test: "Probar",
    connect: "Conectar",
    disconnect: "Desconectar",
    status: "Estado",
    state: {
      idle: "Sin conectar",
      connecting: "Conectando…",
      live: "En directo",
      stale: "Desactualizado",
      error: "Fallo",
    },
    lastSentence: "Última sentencia",
    never: "Ninguna aún",
    testPassed: "Prueba superada: llegan datos de viento.",
    testPassedNoWind: "Prueba superada: la pasarela responde, pero no da viento real.",
    testFailed: "La prueba ha fallado.",
    settingsHint:
      "Si denegaste el acceso a la red local, permíteselo a esta app en los ajustes del teléfono.",
    openSettings: "Abrir ajustes",
    errors: {
      hostEmpty: "Escribe la dirección de la pasarela.",
      hostInvalid: "Usa una dirección IP como 192.168.4.1, o un nombre como gateway.local.",
      portInvalid: "El puerto debe ser un número entero de 1 a 65535.",
    },
    fault: {
      refused: "La pasarela rechazó la conexión. Revisa el puerto y si usa TCP o UDP.",
      unknownHost:
        "No se encontró ese nombre. Revisa cómo está escrito o usa la dirección IP de la pasarela.",
      unreachable: "No se llega a la pasarela. Conéctate al wifi del barco y revisa la dirección.",
      portInUse: "Otra app usa este puerto. Ciérrala o usa TCP.",
      closed: "La pasarela cerró la conexión. Quizá solo admita una app a la vez.",
      failed: "La conexión ha fallado. Revisa el wifi, la dirección y el puerto.",
      silent: "No llega nada. Revisa el puerto y que los instrumentos estén encendidos.",
      unreadable:
        "Llegan datos, pero no son texto NMEA. Revisa el formato de salida de la pasarela.",
      otherFormat: "La pasarela envía el otro formato. Cambia Formato e inténtalo de nuevo.",
      badChecksum:
        "Las sumas de verificación son erróneas o faltan. Revisa los baudios y ese ajuste en la pasarela.",
      noWind:
        "Llegan datos, pero no de viento. Revisa el sensor de viento y los filtros de la pasarela.",
      noWaterSpeed:
        "Llega el viento aparente, pero no la velocidad sobre el agua, necesaria para el viento real. Revisa la corredera.",
    },
  },
};
