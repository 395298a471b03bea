botanical: Brassica oleracea var. botrytis
family: Brassicaceae
group: vegetable
life: annual
part: flower
sun: full
frost: halfHardy
waterEveryDays: 2
harvest:
  days: 80
  from: transplanting
soilPh: [6.2, 7.2]
spacingCm: 55
depthCm: 1
weeks:
  startIndoors: [-7, -5]
  plantOut: [-2, 10]
problems: [clubroot, cabbage-caterpillars, cabbage-root-fly, downy-mildew]
text:
  en:
    name: Cauliflower
    synonyms: [Romanesco]
    care: Any check from drought or hunger gives a tiny curd. Fold a few leaves over it to keep it white, and cut before it loosens.
    sowing: Raise in pots and move while young, as root-bound plants button early.
    soil: The richest bed you have, moist and not short of boron.
  es:
    name: Coliflor
    synonyms: [Romanesco]
    care: Cualquier parón por sed o hambre da una pella diminuta. Dobla unas hojas encima para que siga blanca y córtala antes de que se abra.
    sowing: Cría en alvéolos y trasplanta joven; con la raíz apretada forma pella antes de tiempo.
    soil: El bancal más rico, fresco y sin falta de boro.
  fr:
    name: Chou-fleur
    synonyms: [Romanesco]
    care: Le moindre arrêt dû à la soif ou à la faim donne une pomme minuscule. Rabattez quelques feuilles dessus pour la garder blanche et coupez avant qu'elle s'écarte.
    sowing: Élevez en godets et plantez jeune, car un plant à l'étroit pomme trop tôt.
    soil: Votre planche la plus riche, fraîche et pourvue en bore.
  de:
    name: Blumenkohl
    synonyms: [Karfiol, Romanesco]
    care: Jede Stockung durch Durst oder Hunger ergibt winzige Köpfe. Einige Blätter darüberknicken, damit sie weiß bleiben, und schneiden, bevor sie sich lockern.
    sowing: In Töpfen vorziehen und jung setzen; überständige Pflanzen bilden Frühblüher.
    soil: Das nahrhafteste Beet, feucht und ohne Bormangel.
  pt:
    name: Couve-flor
    synonyms: [Romanesco]
    care: Qualquer parada por sede ou fome dá uma cabeça minúscula. Dobre algumas folhas por cima para mantê-la branca e corte antes que se abra.
    sowing: Produza em copinhos e transplante cedo; muda enovelada forma cabeça antes da hora.
    soil: O canteiro mais rico, úmido e sem falta de boro.
  it:
    name: Cavolfiore
    synonyms: [Romanesco]
    care: Ogni arresto per sete o fame dà una testa minuscola. Piega qualche foglia sopra per tenerla bianca e taglia prima che si allarghi.
    sowing: Alleva in vasetto e trapianta presto; le piantine costrette vanno in bottonatura.
    soil: L'aiuola più ricca, fresca e non carente di boro.
  tr:
    name: Karnabahar
    synonyms: [Karnıbahar]
    care: Susuzluk ya da açlıktan doğan her duraklama tacı küçük bırakır. Beyaz kalması için üstüne birkaç yaprak kıvırın ve dağılmadan kesin.
    sowing: Viyolde yetiştirip gençken dikin; kökü sıkışan fide erken ve küçük taç bağlar.
    soil: En zengin, nemli ve bor eksikliği olmayan tarh.
  ar:
    name: قرنبيط
    synonyms: [زهرة, شفلور]
    care: أي توقف في النمو بسبب العطش أو الجوع يعطي قرصًا صغيرًا. تُثنى عليه بعض الأوراق ليبقى أبيض، ويُقطع قبل أن يتفكك.
    sowing: يُربى في أصص ويُنقل صغيرًا، فالشتلات المحبوسة الجذور تزرر مبكرًا.
    soil: أغنى الأحواض، رطب ولا ينقصه البورون.
