botanical: Manihot esculenta
family: Euphorbiaceae
group: vegetable
life: annual
part: root
sun: full
frost: tender
harvest:
  days: 300
  from: sowing
soilPh: [5.5, 7.0]
spacingCm: 100
depthCm: 10
weeks:
  sow: [2, 8]
problems: [mosaic-virus, whitefly, mealybugs, bacterial-blight, root-rot]
text:
  en:
    name: Cassava
    synonyms: [Manioc, Yuca, Tapioca]
    care: Weed for the first three months, after which it shades the ground and shrugs off drought. Lift only what you need, as roots spoil within days, and never eat them raw; bitter kinds need full processing.
    sowing: Push woody stem cuttings from mosaic-free plants into the ground, buds upwards, as the rains begin.
    soil: Yields even on poor, acid sand, but rots wherever water stands.
    toxic: Fresh leaves, peel and roots release cyanide that can kill cattle, sheep, goats and pigs unless chopped and thoroughly dried or ensiled.
  es:
    name: Yuca
    synonyms: [Mandioca, Guacamote]
    care: Deshierba los tres primeros meses; después sombrea el suelo y resiste la sequía. Arranca solo lo necesario, pues se estropea en días, y nunca la comas cruda; la amarga exige un procesado completo.
    sowing: Clava estacas leñosas de plantas sin mosaico, con las yemas hacia arriba, al comenzar las lluvias.
    soil: Rinde hasta en arena pobre y ácida, pero se pudre donde se estanca el agua.
    toxic: Hojas, cáscara y raíces frescas liberan cianuro, mortal para vacas, ovejas, cabras y cerdos si no se pican y secan bien o se ensilan.
  fr:
    name: Manioc
    synonyms: [Cassave]
    care: Sarclez les trois premiers mois; ensuite il couvre le sol et brave la sécheresse. Arrachez selon les besoins, car les racines se gâtent vite, et ne les mangez jamais crues; l'amer exige un rouissage complet.
    sowing: Enfoncez des boutures aoûtées, prises sur des pieds sans mosaïque, bourgeons en haut, au début des pluies.
    soil: Produit même en sable pauvre et acide, mais pourrit là où l'eau stagne.
    toxic: Feuilles, épluchures et racines fraîches libèrent du cyanure, mortel pour bovins, moutons, chèvres et porcs sans hachage puis séchage ou ensilage.
  de:
    name: Maniok
    synonyms: [Kassava, Yuca]
    care: Die ersten drei Monate jäten, danach beschattet er den Boden und trotzt Dürre. Nur nach Bedarf roden, die Wurzeln verderben binnen Tagen, und nie roh essen; bittere Sorten müssen gründlich aufbereitet werden.
    sowing: Verholzte Stecklinge mosaikfreier Pflanzen zu Beginn der Regenzeit mit den Knospen nach oben stecken.
    soil: Trägt selbst auf armem, saurem Sand, fault aber in stehendem Wasser.
    toxic: Frische Blätter, Schalen und Wurzeln setzen Blausäure frei, tödlich für Rinder, Schafe, Ziegen und Schweine, sofern nicht gehäckselt und durchgetrocknet oder siliert.
  pt:
    name: Mandioca
    synonyms: [Aipim, Macaxeira]
    care: Capine nos três primeiros meses; depois ela fecha o chão e aguenta a seca. Arranque só o necessário, pois estraga em dias, e nunca coma crua; a brava exige processamento completo.
    sowing: Plante manivas maduras de pés sem mosaico, com as gemas para cima, no começo das chuvas.
    soil: Produz até em areia pobre e ácida, mas apodrece onde a água empoça.
    toxic: Folhas, cascas e raízes frescas liberam cianeto, que mata bovinos, ovelhas, cabras e porcos se não forem picadas e bem secas ou ensiladas.
  it:
    name: Manioca
    synonyms: [Cassava, Yuca]
    care: Diserba nei primi tre mesi; poi ombreggia il suolo e sfida la siccità. Scava solo il necessario, perché le radici si guastano in pochi giorni, e non mangiarle mai crude; le amare richiedono una lavorazione completa.
    sowing: Infila talee legnose di piante senza mosaico, con le gemme in su, all'inizio delle piogge.
    soil: Rende anche su sabbia povera e acida, ma marcisce dove l'acqua ristagna.
    toxic: Foglie, bucce e radici fresche liberano cianuro, letale per bovini, pecore, capre e maiali se non trinciate e ben essiccate o insilate.
  tr:
    name: Manyok
    synonyms: [Kasava, Tapyoka]
    care: İlk üç ay otunu alın; sonra toprağı gölgeler ve kurağa aldırmaz. Kökler birkaç günde bozulduğundan gerektiği kadar sökün ve asla çiğ yemeyin; acı çeşitler iyice işlenmelidir.
    sowing: Mozaiksiz bitkilerden alınan odunsu çelikleri yağışlar başlarken gözleri yukarı bakacak biçimde dikin.
    soil: Fakir, asitli kumda bile ürün verir ama su biriken yerde çürür.
    toxic: Taze yaprak, kabuk ve kökler, doğranıp iyice kurutulmaz ya da silolanmazsa saldıkları siyanürle sığır, koyun, keçi ve domuzları öldürebilir.
  ar:
    name: كسافا
    synonyms: [بفرة, منيهوت, كاسافا]
    care: عشّب في الأشهر الثلاثة الأولى، فبعدها تظلل الأرض وتصمد للجفاف. اقلع قدر حاجتك لأن الجذور تفسد في أيام، ولا تأكلها نيئة أبدًا، والأصناف المرة تحتاج معالجة كاملة.
    sowing: اغرس عقلًا خشبية من نباتات خالية من الموزاييك وبراعمها إلى أعلى مع بداية الأمطار.
    soil: تنتج حتى في الرمل الفقير الحامضي، لكنها تتعفن حيث يركد الماء.
    toxic: الأوراق والقشور والجذور الطازجة تطلق سيانيدًا قد يقتل الأبقار والأغنام والماعز والخنازير ما لم تُفرم وتجفف جيدًا أو تُسيلج.
