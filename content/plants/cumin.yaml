botanical: Cuminum cyminum
family: Apiaceae
group: herb
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 12
harvest: { days: 110, from: sowing }
soilPh: [6.0, 7.5]
spacingCm: 10
depthCm: 1
weeks:
  startIndoors: [-4, -2]
  plantOut: [1, 3]
  sow: [0, 3]
problems: [fusarium-wilt, powdery-mildew, leaf-spot, aphids]
text:
  en:
    name: Cumin
    synonyms: [Jeera]
    care: Weed early, for the wispy plants are easily smothered, and keep water off the flowers, since damp brings blight. Pull on a dewy morning as the seed browns and thresh over a sheet.
    sowing: Soak the seed overnight and sow in rows for a long dry season; where winters are frost-free, sow in autumn.
    soil: Free-draining sandy loam that has grown no cumin for several years.
  es:
    name: Comino
    synonyms: [Comino blanco]
    care: Deshierba pronto, porque la maleza ahoga sus finas matas, y no mojes las flores, que la humedad trae tizón. Arranca con el rocío cuando el grano pardee y trilla sobre una lona.
    sowing: Remoja la semilla una noche y siembra en líneas ante una estación larga y seca; donde no hiela, en otoño.
    soil: Franco arenoso, bien drenado y sin comino desde hace varios años.
  fr:
    name: Cumin
    synonyms: [Cumin blanc, Cumin du Maroc]
    care: Désherbez tôt, car ces plantes grêles sont vite étouffées, et ne mouillez pas les fleurs, que l'humidité fait brunir. Arrachez à la rosée quand les graines foncent et battez sur une bâche.
    sowing: Trempez les graines une nuit et semez en lignes avant une longue saison sèche ; en automne là où il ne gèle pas.
    soil: Limon sableux filtrant, sans cumin depuis plusieurs années.
  de:
    name: Kreuzkümmel
    synonyms: [Kumin, Mutterkümmel]
    care: Früh jäten, da die zarten Pflanzen leicht überwuchert werden, und die Blüten trocken halten, sonst droht Blattdürre. Bei Morgentau ausziehen, sobald die Samen bräunen, und über einem Tuch dreschen.
    sowing: Über Nacht einweichen und vor einer langen Trockenzeit in Reihen säen; in frostfreien Gegenden im Herbst.
    soil: Durchlässiger sandiger Lehm, auf dem mehrere Jahre kein Kreuzkümmel stand.
  pt:
    name: Cominho
    synonyms: [Cominhos]
    care: Capine cedo, pois o mato abafa as plantas delicadas, e não molhe as flores, que a umidade traz queima. Arranque com o orvalho quando os grãos escurecerem e bata sobre uma lona.
    sowing: Deixe a semente de molho uma noite e semeie em linhas antes de longa estação seca; onde não geia, no outono.
    soil: Franco-arenoso, bem drenado e sem cominho há vários anos.
  it:
    name: Cumino
    synonyms: [Cumino romano]
    care: Diserbare presto, perché le esili piante vengono soffocate, e non bagnare i fiori, che l'umidità fa disseccare. Estirpare con la rugiada quando i semi imbruniscono e battere su un telo.
    sowing: Ammollare il seme una notte e seminare a file prima di una lunga stagione asciutta; dove non gela, in autunno.
    soil: Franco-sabbioso, drenante e senza cumino da parecchi anni.
  tr:
    name: Kimyon
    synonyms: [Acem kimyonu]
    care: Cılız bitkiler kolay boğulduğundan otu erken alın; nem yanıklık getirdiği için çiçekleri ıslatmayın. Taneler esmerleşince sabah çiyinde yolun ve bez üzerinde dövün.
    sowing: Tohumu bir gece ıslatıp uzun, kurak bir mevsimin başında sıraya ekin; don olmayan yerde sonbaharda ekilir.
    soil: Birkaç yıldır kimyon ekilmemiş, süzek, kumlu tınlı bir tarla seçin.
  ar:
    name: كمون
    synonyms: [سنوت, كامون]
    care: عشّب مبكرًا لأن الحشائش تخنق نباتاته الرقيقة، ولا تبلل الأزهار فالرطوبة تجلب اللفحة. اقلعه في ندى الصباح حين تسمرّ الحبوب وادرسه فوق مفرش.
    sowing: انقع البذور ليلة وازرعها في سطور قبل موسم جاف طويل، وفي الخريف حيث لا صقيع.
    soil: طميية رملية جيدة الصرف لم تُزرع كمونًا منذ سنوات.
