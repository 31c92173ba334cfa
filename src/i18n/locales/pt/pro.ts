import type { TextsOf } from "@/i18n/texts";

export const pro: TextsOf<"pro"> = {
  pro: {
    title: "Pro",
    intro: "Deixe os conselhos seguirem os instrumentos do barco.",
    features: {
      live: "Ajuste e rizos ao vivo a partir do vento medido",
      gateways: "NMEA 0183 e NMEA 2000 por um gateway Wi-Fi",
      once: "Uma só compra, sem assinatura nem conta",
    },
    price: "Preço",
    priceLoading: "Aguardando a loja…",
    priceMissing: "A loja não responde",
    buy: "Comprar",
    restore: "Restaurar compra",
    active: "Ativo",
    inactive: "Não comprado",
    owned: "Tem o Pro.",
    setUp: "Configurar a conexão",
    result: {
      success: "Concluído: o Pro está ativo.",
      cancelled: "Cancelado. Nada foi cobrado.",
      pending: "Pendente. O Pro fica ativo quando a loja confirmar o pagamento.",
      failed: "A compra falhou. Verifique a internet e tente de novo.",
    },
    restoreFailed:
      "Não foi possível restaurar. Ou esta conta da loja não comprou o Pro, ou a loja não responde.",
    demo: {
      title: "Loja de demonstração",
      text: "Esta versão usa uma loja de demonstração e não cobra nada. Escolha o que ela responde.",
      outcome: { success: "Sucesso", cancelled: "Cancelado", pending: "Pendente", failed: "Falha" },
      approve: "Aprovar o pagamento pendente",
      revoke: "Revogar o Pro",
    },
  },
  link: {
    title: "Conexão",
    live: "Ao vivo",
    stale: "Dados dos instrumentos desatualizados",
    following: "O vento vem dos instrumentos. Desconecte para o definir à mão.",
    host: "Endereço do gateway",
    hostHint: "Um endereço IP ou um nome, como 192.168.4.1",
    hostHintUdp: "Opcional em UDP. Um endereço IP exclui outros emissores.",
    port: "Porta",
    portHint: "Veja o manual do gateway: muitos não usam a 10110",
    transport: "Protocolo",
    transports: { tcp: "TCP", udp: "UDP" },
    format: "Formato",
    formats: { n0183: "NMEA 0183", n2000gw: "Texto de gateway NMEA 2000" },
    test: "Testar",
    connect: "Conectar",
    disconnect: "Desconectar",
    status: "Estado",
    state: {
      idle: "Sem conexão",
      connecting: "Conectando…",
      live: "Ao vivo",
      stale: "Desatualizado",
      error: "Erro",
    },
    lastSentence: "Última sentença",
    never: "Ainda nenhuma",
    testPassed: "Teste aprovado: chegam dados de vento.",
    testPassedNoWind: "Teste aprovado: o gateway responde, mas não dá vento real.",
    testFailed: "O teste falhou.",
    settingsHint:
      "Se recusou o acesso à rede local, permita-o a esta app nas configurações do telefone.",
    openSettings: "Abrir configurações",
    errors: {
      hostEmpty: "Indique o endereço do gateway.",
      hostInvalid: "Use um endereço IP como 192.168.4.1, ou um nome como gateway.local.",
      portInvalid: "A porta deve ser um número inteiro de 1 a 65535.",
    },
    fault: {
      refused: "O gateway recusou a conexão. Verifique a porta e se ele usa TCP ou UDP.",
      unknownHost:
        "Esse nome não foi encontrado. Verifique a grafia ou use o endereço IP do gateway.",
      unreachable: "O gateway não está acessível. Entre no Wi-Fi do barco e verifique o endereço.",
      portInUse: "Outra app usa esta porta. Feche-a ou use TCP.",
      closed: "O gateway fechou a conexão. Talvez só aceite uma app de cada vez.",
      failed: "A conexão falhou. Verifique o Wi-Fi, o endereço e a porta.",
      silent: "Não chega nada. Verifique a porta e se os instrumentos estão ligados.",
      unreadable: "Chegam dados, mas não são texto NMEA. Verifique o formato de saída do gateway.",
      otherFormat: "O gateway envia o outro formato. Mude o Formato e tente de novo.",
      badChecksum:
        "As somas de verificação estão erradas ou faltam. Verifique a taxa de bauds e essa opção no gateway.",
      noWind:
        "Chegam dados, mas não de vento. Verifique o sensor de vento e os filtros do gateway.",
      noWaterSpeed:
        "Chega o vento aparente, mas não a velocidade na água, necessária para o vento real. Verifique o odómetro.",
    },
  },
};
