botanical: Punica granatum
family: Lythraceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [6.5, 7.5]
spacingCm: 400
weeks:
  plantOut: [-2, 6]
problems: [fruit-splitting, aphids, fruit-worms, fruit-flies, mealybugs]
text:
  en:
    name: Pomegranate
    synonyms: [Pomegranate tree]
    care: Keep three to five stems, remove other suckers and water steadily, since drought followed by a soaking bursts the fruit. It needs a long hot summer, and shelter from severe frost.
    sowing: Raise from leafless hardwood cuttings, as seedlings are unreliable, and plant out in spring in your hottest spot.
    soil: Best in deep alluvial loam, but copes with lime and some salt.
    toxic: Root and stem bark hold alkaloids that can poison ruminants and horses that strip it in quantity.
  es:
    name: Granado
    synonyms: [Granada]
    care: Deja de tres a cinco troncos, quita los demás chupones y riega parejo, pues la sequía seguida de mucha agua abre la fruta. Necesita veranos largos y abrigo de heladas fuertes.
    sowing: Multiplica por estacas sin hojas, ya que de semilla sale desigual, y planta en primavera en el sitio más caluroso.
    soil: Prefiere vega profunda, pero soporta la cal y algo de sal.
    toxic: La corteza de raíz y tronco tiene alcaloides que pueden intoxicar a rumiantes y caballos si comen mucha.
  fr:
    name: Grenadier
    synonyms: [Grenade]
    care: Gardez trois à cinq tiges, ôtez les rejets et arrosez sans à-coups, sinon les fruits éclatent. Il lui faut un long été chaud et un abri contre les fortes gelées.
    sowing: Bouturez du bois dormant, le semis étant infidèle, et plantez au printemps à l'endroit le plus chaud.
    soil: Idéal en alluvions profondes, il tolère le calcaire et un peu de sel.
    toxic: L'écorce des racines et des tiges contient des alcaloïdes toxiques en quantité pour ruminants et chevaux.
  de:
    name: Granatapfel
    synonyms: [Granatapfelbaum]
    care: Drei bis fünf Stämme belassen, übrige Schosse entfernen und stetig wässern, sonst platzen die Früchte. Er braucht einen langen, heißen Sommer und Schutz vor strengem Frost.
    sowing: Aus Steckholz ziehen, da Sämlinge unzuverlässig sind, und im Frühjahr an den wärmsten Platz setzen.
    soil: Am besten tiefer Schwemmlehm, doch auch Kalk und etwas Salz werden vertragen.
    toxic: Wurzel- und Stammrinde enthalten Alkaloide, die Wiederkäuer und Pferde in größerer Menge vergiften können.
  pt:
    name: Romãzeira
    synonyms: [Romã]
    care: Deixe de três a cinco troncos, tire os ladrões e regue sem falhas, pois seca seguida de muita água racha os frutos. Precisa de verão longo e abrigo de geadas fortes.
    sowing: Multiplique por estacas lenhosas, já que de semente sai desigual, e plante na primavera no lugar mais quente.
    soil: Prefere aluvião profundo, mas suporta calcário e um pouco de sal.
    toxic: A casca da raiz e do tronco tem alcaloides que, em quantidade, podem intoxicar ruminantes e cavalos.
  it:
    name: Melograno
    synonyms: [Melagrana]
    care: Tieni da tre a cinque fusti, togli i polloni e irriga con costanza, perché secco e poi acqua spaccano i frutti. Vuole estati lunghe e riparo dal gelo intenso.
    sowing: Moltiplica per talea legnosa, dato che il seme è infedele, e pianta in primavera nel punto più caldo.
    soil: Ideale l'alluvionale profondo, ma sopporta calcare e un po' di sale.
    toxic: La corteccia di radici e fusto contiene alcaloidi che in quantità possono intossicare ruminanti e cavalli.
  tr:
    name: Nar
    synonyms: [Hicaz narı]
    care: Üç ila beş gövde bırakıp dip sürgünlerini alın ve aksatmadan sulayın; kuraklık ardından bol su narı çatlatır. Uzun, sıcak yaz ve şiddetli dondan korunma ister.
    sowing: Tohumdan çeşit tutmadığı için odun çeliğiyle çoğaltın ve ilkbaharda en sıcak yere dikin.
    soil: En iyisi derin alüvyondur, ama kirece ve biraz tuza dayanır.
    toxic: Kök ve gövde kabuğundaki alkaloitler, çok kemiren geviş getirenleri ve atları zehirleyebilir.
  ar:
    name: الرمان
    synonyms: []
    care: أبقِ ثلاث سيقان إلى خمس وأزل السرطانات وانتظم في الري، فالعطش ثم الإغراق يفلق الثمار. يحتاج إلى صيف طويل حار وحماية من الصقيع الشديد.
    sowing: كاثره بالعقل الخشبية لأن البذور لا تحفظ الصنف، واغرسه ربيعًا في أدفأ موضع.
    soil: يجود في الطمي العميق، ويتحمل الكلس وبعض الملوحة.
    toxic: في لحاء الجذور والساق قلويدات قد تسمم المجترات والخيل إذا أكثرت منه.
