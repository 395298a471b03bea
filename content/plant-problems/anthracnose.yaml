kind: disease
text:
  en:
    name: Anthracnose
    signs: Sunken dark spots form on pods, fruit and stems, oozing pinkish spores in damp weather.
    remedy: Start from clean seed and do not work among wet plants. Prune out dead twigs and pick ripe fruit promptly.
  es:
    name: Antracnosis
    signs: Se forman manchas oscuras hundidas en vainas, frutos y tallos, con esporas rosadas si hay humedad.
    remedy: Parte de semilla sana y no trabajes entre plantas mojadas. Poda las ramillas secas y cosecha pronto la fruta madura.
  fr:
    name: Anthracnose
    signs: Des taches sombres en creux marquent gousses, fruits et tiges, suintant des spores rosées par temps humide.
    remedy: Partez de semences saines et ne travaillez pas dans les plantes mouillées. Taillez les brindilles mortes et cueillez vite les fruits mûrs.
  de:
    name: Brennfleckenkrankheit
    signs: Auf Hülsen, Früchten und Stängeln entstehen eingesunkene dunkle Flecken, bei Nässe mit rosa Sporenschleim.
    remedy: Gesundes Saatgut verwenden und nicht im nassen Bestand arbeiten. Tote Zweige ausschneiden und reife Früchte zügig ernten.
  pt:
    name: Antracnose
    signs: Manchas escuras afundadas surgem em vagens, frutos e caules, com esporos rosados em tempo úmido.
    remedy: Use semente sadia e não trabalhe entre plantas molhadas. Pode os raminhos secos e colha logo os frutos maduros.
  it:
    name: Antracnosi
    signs: Tacche scure infossate si formano su baccelli, frutti e fusti, con spore rosate quando è umido.
    remedy: Parti da seme sano e non lavorare tra piante bagnate. Pota i rametti secchi e cogli presto i frutti maturi.
  tr:
    name: Antraknoz
    signs: Bakla, meyve ve saplarda çökük koyu lekeler oluşur; nemli havada pembemsi spor sızar.
    remedy: Temiz tohumla başlayın, bitkiler ıslakken aralarında çalışmayın. Kuru dalcıkları budayın, olgun meyveyi bekletmeden toplayın.
  ar:
    name: الأنثراكنوز
    signs: تتكون بقع داكنة غائرة على القرون والثمار والسوق تنضح أبواغًا وردية في الرطوبة.
    remedy: ابدأ ببذور سليمة ولا تعمل بين نباتات مبتلة. قلّم الأغصان الميتة واقطف الثمار الناضجة سريعًا.
