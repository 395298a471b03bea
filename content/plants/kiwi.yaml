botanical: Actinidia deliciosa
family: Actinidiaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 3
soilPh: [6.0, 7.0]
spacingCm: 400
weeks:
  plantOut: [0, 5]
problems: [root-rot, canker, grey-mould, iron-chlorosis, stink-bugs]
text:
  en:
    name: Kiwi
    synonyms: [Kiwifruit, Chinese gooseberry]
    care: Give it a stout pergola, plenty of summer water and cover for the frost-tender spring shoots. Replace fruited canes each winter, and pick hard in autumn, once the seeds are black.
    sowing: Plant after the last frost, out of the wind, with one male for every six or so females.
    soil: Humus-rich and low in lime, always moist yet never sodden; mound heavy ground.
  es:
    name: Kiwi
    synonyms: [Actinidia]
    care: Dale una pérgola robusta, mucha agua en verano y protección para los brotes, que se hielan en primavera. Renueva las varas cada invierno y cosecha duro, con las semillas ya negras.
    sowing: Planta tras la última helada, al abrigo del viento, con un macho por cada seis hembras más o menos.
    soil: Con humus y poca cal, húmedo sin empaparse; en tierra pesada, sobre caballón.
  fr:
    name: Kiwi
    synonyms: [Actinidia, Groseille de Chine]
    care: Offrez-lui une pergola solide, beaucoup d'eau en été et un voile sur les pousses printanières, très gélives. Renouvelez les cannes chaque hiver et cueillez les fruits durs, quand les graines sont noires.
    sowing: Plantez après les gelées, à l'abri du vent, avec un pied mâle pour environ six femelles.
    soil: Humifère, peu calcaire, frais sans être détrempé ; sur butte en terre lourde.
  de:
    name: Kiwi
    synonyms: [Chinesische Stachelbeere]
    care: Sie braucht eine stabile Pergola, viel Sommerwasser und Spätfrostschutz für den Austrieb. Abgetragene Ruten jeden Winter ersetzen und im Herbst hart ernten, sobald die Samen schwarz sind.
    sowing: Nach dem letzten Frost windgeschützt pflanzen, eine männliche Pflanze auf etwa sechs weibliche.
    soil: Humos, kalkarm, stets feucht und nie nass; auf schwerem Boden Dämme anlegen.
  pt:
    name: Kiwi
    synonyms: [Quivi, Kiwizeiro, Actinídia]
    care: Dê-lhe uma latada forte, muita água no verão e proteção para os brotos, que a geada queima. Renove as varas a cada inverno e colha os frutos duros, com sementes já pretas.
    sowing: Plante após a última geada, ao abrigo do vento, com um macho para cerca de seis fêmeas.
    soil: Rico em húmus, pouco calcário, úmido sem encharcar; em terra pesada, faça camalhões.
  it:
    name: Kiwi
    synonyms: [Actinidia]
    care: Vuole una pergola robusta, molta acqua d'estate e riparo dalle brinate sui germogli. Rinnova i tralci ogni inverno e raccogli i frutti duri in autunno, quando i semi sono neri.
    sowing: Pianta dopo l'ultima gelata, al riparo dal vento, con un maschio ogni sei femmine circa.
    soil: Umifero, poco calcareo, fresco ma mai fradicio; se è pesante, fai la baulatura.
  tr:
    name: Kivi
    synonyms: [Aktinidya]
    care: Sağlam bir çardak, yazın bol su ve ilkbahar sürgünleri için don koruması ister. Meyve vermiş çubukları her kış yenileyin, sonbaharda çekirdekler kararınca sertken toplayın.
    sowing: Son dondan sonra rüzgâr almayan yere, yaklaşık altı dişiye bir erkek düşecek şekilde dikin.
    soil: Humuslu, az kireçli, nemli ama çamurlaşmayan toprak; ağır yerde sırta dikin.
  ar:
    name: الكيوي
    synonyms: [عنب الثعلب الصيني]
    care: وفّر له عريشة متينة وماءً غزيرًا صيفًا، واحمِ نمواته الربيعية من الصقيع. جدّد القصبات كل شتاء، واقطف الثمار صلبة خريفًا حين تسودّ بذورها.
    sowing: اغرسه بعد آخر صقيع في مأمن من الريح، بمعدل ذكر لكل ست إناث تقريبًا.
    soil: غنية بالدبال قليلة الكلس، رطبة دون غدق، وتُرفع مصاطب إن كانت ثقيلة.
