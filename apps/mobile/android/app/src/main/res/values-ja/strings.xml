<resources>
    <string name="app_name">気圧ログ</string>
    <string name="health_rationale_title">ヘルスケアデータの取り扱い</string>
    <string name="health_rationale_message">気圧ログは、「月のふり返り」に表示するために、睡眠、心拍変動、安静時心拍数を読み取ります。データはこの端末の中だけで使い、保存、送信、共有はしません。設定またはヘルスコネクトでいつでもオフにできます。</string>
    <string name="widget_description">現在の気圧と変化の傾向。Proでは24時間のグラフも表示します。</string>
    <string name="widget_empty">気圧ログを開くと、気圧が表示されます。</string>
    <string name="widget_graph_summary">%3$sに%1$s %2$s</string>
</resources>
