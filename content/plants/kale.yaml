botanical: Brassica oleracea var. acephala
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: hardy
waterEveryDays: 4
harvest:
  days: 60
  from: transplanting
soilPh: [6, 7.2]
spacingCm: 45
depthCm: 1
weeks:
  startIndoors: [-8, -4]
  plantOut: [-3, 14]
problems: [whitefly, aphids, cabbage-caterpillars, flea-beetles]
text:
  en:
    name: Kale
    synonyms: [Collards, Borecole, Cavolo nero]
    care: Pull a few lower leaves at a time and spare the crown, and it crops for months. Its spring flower shoots eat like broccoli.
    sowing: A good follower for early peas or potatoes, planted into the cleared row.
    soil: Less fussy than other cabbages, as long as it drains.
    toxic: Grazed for weeks on its own, it causes anaemia and red urine in cattle and sheep.
  es:
    name: Berza
    synonyms: [Col rizada, Kale]
    care: Arranca unas pocas hojas bajas cada vez, respeta el cogollo y producirá meses. Sus brotes florales de primavera se comen como brócoli.
    sowing: Va bien tras guisantes o patatas tempranas, en la hilera recién despejada.
    soil: Menos exigente que otras coles, mientras drene.
    toxic: Pastada sola durante semanas causa anemia y orina roja en vacas y ovejas.
  fr:
    name: Chou frisé
    synonyms: [Chou kale, Chou cavalier]
    care: Prélevez quelques feuilles basses à la fois en épargnant le cœur, et il produit des mois. Ses pousses florales de printemps se mangent comme du brocoli.
    sowing: Il succède bien aux pois ou aux pommes de terre primeurs, sur le rang libéré.
    soil: Moins exigeant que les autres choux, pourvu que l'eau s'écoule.
    toxic: Pâturé seul pendant des semaines, il cause anémie et urines rouges chez bovins et moutons.
  de:
    name: Grünkohl
    synonyms: [Federkohl, Braunkohl, Palmkohl]
    care: Immer nur einige untere Blätter nehmen und das Herz schonen, dann trägt er monatelang. Die Blütentriebe im Frühjahr schmecken wie Brokkoli.
    sowing: Gute Nachkultur für frühe Erbsen oder Kartoffeln in der geräumten Reihe.
    soil: Genügsamer als anderer Kohl, solange das Wasser abzieht.
    toxic: Wochenlang allein beweidet führt er bei Rindern und Schafen zu Blutarmut und rotem Harn.
  pt:
    name: Couve
    synonyms: [Couve-manteiga, Couve-galega]
    care: Tire poucas folhas de baixo por vez e poupe o olho, e ela produz por meses. Os brotos florais da primavera se comem como brócolis.
    sowing: Vai bem depois de ervilha ou batata precoce, na linha recém-liberada.
    soil: Menos exigente que as outras brássicas, desde que drene.
    toxic: Pastada sozinha por semanas, causa anemia e urina vermelha em bovinos e ovelhas.
  it:
    name: Cavolo nero
    synonyms: [Cavolo riccio]
    care: Stacca poche foglie basse per volta risparmiando la cima e produrrà per mesi. I getti fiorali di primavera si mangiano come broccoletti.
    sowing: Segue bene piselli o patate novelle, nella fila appena liberata.
    soil: Meno esigente degli altri cavoli, purché dreni.
    toxic: Pascolato da solo per settimane causa anemia e urine rosse in bovini e pecore.
  tr:
    name: Karalahana
    synonyms: [Yaprak lahana]
    care: Her seferinde birkaç alt yaprağı koparıp tepesini bırakırsanız aylarca ürün verir. Bahardaki çiçek sürgünleri brokoli gibi yenir.
    sowing: Erkenci bezelye ya da patatesten boşalan sıraya dikmek için uygundur.
    soil: Süzek olduğu sürece diğer lahanalar kadar seçici değildir.
    toxic: Haftalarca tek başına otlatılırsa sığır ve koyunlarda kansızlık ve kırmızı idrar yapar.
  ar:
    name: كرنب أجعد
    synonyms: [كيل, كرنب ورقي]
    care: تُقطف بضع أوراق سفلية كل مرة مع ترك القمة فيُنتج لأشهر. وتؤكل أفرعه الزهرية في الربيع كالبروكلي.
    sowing: يصلح بعد البازلاء أو البطاطس المبكرة في الخط الذي أُخلي.
    soil: أقل تطلبًا من بقية أنواع الكرنب ما دام الصرف جيدًا.
    toxic: رعيه وحده لأسابيع يسبب فقر الدم واحمرار البول للأبقار والأغنام.
