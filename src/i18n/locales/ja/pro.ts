import type { TextsOf } from "@/i18n/texts";

export const pro: TextsOf<"pro"> = {
  pro: {
    title: "Pro",
    intro: "艇の計器に合わせて助言します。",
    features: {
      live: "計測した風によるトリムとリーフのライブ助言",
      gateways: "Wi-Fiゲートウェイ経由のNMEA 0183とNMEA 2000",
      once: "買い切りで、定期購入もアカウントも不要",
    },
    price: "価格",
    priceLoading: "ストアに問い合わせ中…",
    priceMissing: "ストアに接続できません",
    buy: "購入",
    restore: "購入を復元",
    active: "有効",
    inactive: "未購入",
    owned: "Proを利用できます。",
    setUp: "接続を設定",
    result: {
      success: "完了しました。Proが有効です。",
      cancelled: "キャンセルしました。料金はかかりません。",
      pending: "保留中です。ストアが支払いを確認するとProが有効になります。",
      failed: "購入できませんでした。インターネット接続を確認して、もう一度お試しください。",
    },
    restoreFailed:
      "復元できませんでした。このアカウントでProを購入していないか、ストアに接続できません。",
    demo: {
      title: "デモストア",
      text: "このビルドはデモストアを使い、料金はかかりません。ストアの応答を選んでください。",
      outcome: { success: "成功", cancelled: "キャンセル", pending: "保留", failed: "失敗" },
      approve: "保留中の支払いを承認",
      revoke: "Proを取り消す",
    },
  },
  link: {
    title: "接続",
    live: "ライブ",
    stale: "計器データが途絶えています",
    following: "風は計器から取得しています。手動で設定するには切断してください。",
    host: "ゲートウェイのアドレス",
    hostHint: "IPアドレスまたは名前（例：192.168.4.1）",
    hostHintUdp: "UDPでは省略できます。IPアドレスを入れるとほかの送信元を除外します。",
    port: "ポート番号",
    portHint: "10110以外の機種も多いため、説明書を確認してください",
    transport: "プロトコル",
    transports: { tcp: "TCP", udp: "UDP" },
    format: "形式",
    formats: { n0183: "NMEA 0183", n2000gw: "NMEA 2000ゲートウェイ形式" },
    test: "テスト",
    connect: "接続する",
    disconnect: "切断する",
    status: "状態",
    state: {
      idle: "未接続",
      connecting: "接続中…",
      live: "ライブ",
      stale: "途絶",
      error: "エラー",
    },
    lastSentence: "最後の受信",
    never: "まだありません",
    testPassed: "テスト成功：風のデータを受信しています。",
    testPassedNoWind: "テスト成功：ゲートウェイは応答しますが、真の風が得られません。",
    testFailed: "テストに失敗しました。",
    settingsHint:
      "ローカルネットワークへのアクセスを拒否した場合は、端末の設定でこのアプリに許可してください。",
    openSettings: "設定を開く",
    errors: {
      hostEmpty: "ゲートウェイのアドレスを入力してください。",
      hostInvalid: "192.168.4.1のようなIPアドレスか、gateway.localのような名前を入力してください。",
      portInvalid: "ポート番号は1〜65535の整数です。",
    },
    fault: {
      refused: "ゲートウェイに接続を拒否されました。ポート番号と、TCPかUDPかを確認してください。",
      unknownHost: "その名前は見つかりません。つづりを確認するか、IPアドレスを使ってください。",
      unreachable: "ゲートウェイに届きません。艇のWi-Fiに接続し、アドレスを確認してください。",
      portInUse: "別のアプリがこのポートを使用中です。終了するか、TCPを使ってください。",
      closed:
        "ゲートウェイが接続を閉じました。同時に1つのアプリしか接続できない機種かもしれません。",
      failed: "接続に失敗しました。Wi-Fi、アドレス、ポート番号を確認してください。",
      silent: "何も届いていません。ポート番号と計器の電源を確認してください。",
      unreadable:
        "データは届いていますが、NMEAのテキストではありません。ゲートウェイの出力形式を確認してください。",
      otherFormat:
        "ゲートウェイはもう一方の形式で送信しています。形式を変更して、もう一度お試しください。",
      badChecksum:
        "チェックサムが誤っているか、付いていません。ゲートウェイのボーレートとチェックサム設定を確認してください。",
      noWind:
        "データは届いていますが、風のデータがありません。風向風速計とゲートウェイのフィルターを確認してください。",
      noWaterSpeed:
        "見かけの風は届いていますが、真の風の計算に必要な対水速力がありません。スピードセンサーを確認してください。",
    },
  },
};
