botanical: Hibiscus sabdariffa
family: Malvaceae
group: herb
life: annual
part: flower
sun: full
frost: tender
waterEveryDays: 6
harvest: { days: 140, from: transplanting }
soilPh: [6.0, 7.5]
spacingCm: 75
depthCm: 1
weeks:
  startIndoors: [-6, -4]
  plantOut: [2, 4]
  sow: [2, 6]
problems: [root-knot-nematodes, root-rot, mealybugs, flea-beetles, powdery-mildew]
text:
  en:
    name: Roselle
    synonyms: [Hibiscus, Jamaica sorrel, Karkade]
    care: It flowers only as days shorten, so it needs a long frost-free autumn. Snip the fleshy calyces about ten days after the petals drop and push out the seed pod before drying.
    sowing: Nick or soak the hard seed and sow once nights are warm; in short summers choose an early variety.
    soil: Deep sandy loam with modest nitrogen, or it makes leaf instead of calyces.
  es:
    name: Flor de Jamaica
    synonyms: [Rosa de Jamaica, Rosella, Saril]
    care: Solo florece al acortarse los días, así que necesita un otoño largo sin heladas. Corta los cálices carnosos unos diez días tras caer los pétalos y saca la cápsula antes de secarlos.
    sowing: Lima o remoja la dura semilla y siembra con noches cálidas; si el verano es corto, elige una variedad precoz.
    soil: Franco arenoso y profundo, con poco nitrógeno, o dará hojas en vez de cálices.
  fr:
    name: Roselle
    synonyms: [Bissap, Oseille de Guinée, Karkadé]
    care: Elle ne fleurit qu'en jours courts et exige donc un long automne sans gel. Coupez les calices charnus dix jours environ après la chute des pétales et ôtez la capsule avant séchage.
    sowing: Entaillez ou trempez la graine dure et semez par nuits douces ; si l'été est court, prenez une variété précoce.
    soil: Sablo-limoneux, profond et peu azoté, sinon les feuilles l'emportent sur les calices.
  de:
    name: Roselle
    synonyms: [Karkade, Afrikanische Malve]
    care: Sie blüht erst bei kürzeren Tagen und braucht daher einen langen frostfreien Herbst. Die fleischigen Kelche etwa zehn Tage nach dem Abblühen schneiden und vor dem Trocknen die Samenkapsel herausdrücken.
    sowing: Die harten Samen anritzen oder einweichen und bei warmen Nächten säen; für kurze Sommer eine frühe Sorte wählen.
    soil: Tiefgründig, sandig-lehmig und mäßig mit Stickstoff versorgt, sonst gibt es Laub statt Kelche.
  pt:
    name: Vinagreira
    synonyms: [Hibisco, Rosela, Caruru-azedo]
    care: Só floresce quando os dias encurtam, por isso precisa de outono longo sem geada. Corte os cálices carnudos uns dez dias após a queda das pétalas e retire a cápsula antes de secar.
    sowing: Lixe ou demolhe a semente dura e semeie com noites quentes; em verões curtos, escolha variedade precoce.
    soil: Franco-arenoso e profundo, com pouco nitrogênio, senão dá folhas em vez de cálices.
  it:
    name: Carcadè
    synonyms: [Karkadè, Ibisco rosso]
    care: Fiorisce solo quando le giornate si accorciano, quindi vuole un lungo autunno senza gelo. Tagliare i calici carnosi una decina di giorni dopo la caduta dei petali e togliere la capsula prima di essiccarli.
    sowing: Incidere o ammollare il seme duro e seminare con notti calde; se l'estate è breve, scegliere una varietà precoce.
    soil: Franco-sabbioso, profondo e con poco azoto, o farà foglie invece di calici.
  tr:
    name: Kerkede
    synonyms: [Hibiskus, Rozella]
    care: Ancak günler kısalınca çiçek açar; bu yüzden uzun ve donsuz bir sonbahar ister. Etli çanakları taç yapraklar döküldükten on gün kadar sonra kesin, kurutmadan önce kapsülü çıkarın.
    sowing: Sert tohumu çizin ya da ıslatın, geceler ısınınca ekin; yazı kısa yerde erkenci çeşit seçin.
    soil: Derin, kumlu tınlı, azotu ölçülü olmalı; yoksa çanak yerine yaprak yapar.
  ar:
    name: كركديه
    synonyms: [كركدي, غجر, كجرات]
    care: لا يزهر إلا حين يقصر النهار، فيحتاج خريفًا طويلًا بلا صقيع. اقطع الكؤوس اللحمية بعد سقوط البتلات بنحو عشرة أيام، وأخرج كبسولة البذور قبل التجفيف.
    sowing: اخدش البذور الصلبة أو انقعها وازرعها حين تدفأ الليالي، واختر صنفًا مبكرًا حيث يقصر الصيف.
    soil: طميية رملية عميقة معتدلة الآزوت، وإلا أعطى ورقًا بدل الكؤوس.
