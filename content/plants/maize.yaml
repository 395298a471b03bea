botanical: Zea mays
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 7
harvest: { days: 120, from: sowing }
soilPh: [5.8, 7.0]
spacingCm: 22
depthCm: 4
weeks:
  sow: [0, 5]
problems: [armyworms, stem-borers, smut, wireworms, birds]
text:
  en:
    name: Maize
    synonyms: [Corn, Field corn]
    care: Hoe, feed and earth up at knee height, and never let it go thirsty while the silks are out. Pick when the husks are papery and dry the cobs quickly in an airy crib.
    sowing: Sow in warm ground in blocks, since wind carries the pollen, and well away from sweetcorn.
    soil: Deep and generously manured, with no hard pan to stop the roots.
    toxic: Drought-stricken stalks build up nitrate, excess grain causes acidosis in ruminants, and mouldy cobs can kill horses, pigs and poultry.
  es:
    name: Maíz
    synonyms: [Millo, Maíz de grano]
    care: Escarda, abona y aporca cuando llegue a la rodilla, y que no pase sed al sacar las barbas. Cosecha con las hojas de la mazorca secas y termina de secar en un lugar ventilado.
    sowing: Siembra en tierra caliente y en bloques, pues lo poliniza el viento, lejos del maíz dulce.
    soil: Profundo y bien estercolado, sin suela de labor que frene las raíces.
    toxic: Las cañas con sequía acumulan nitratos, el exceso de grano causa acidosis en rumiantes y las mazorcas mohosas pueden matar caballos, cerdos y aves.
  fr:
    name: Maïs
    synonyms: [Maïs grain, Blé d'Inde]
    care: Binez, fertilisez et buttez à hauteur de genou, et évitez toute soif à la sortie des soies. Cueillez quand les spathes sont parcheminées et séchez vite les épis en crib aéré.
    sowing: Semez en terre chaude et en blocs, le vent portant le pollen, loin du maïs doux.
    soil: Profond et bien fumé, sans semelle de labour qui arrête les racines.
    toxic: Les tiges assoiffées accumulent des nitrates, l'excès de grain acidifie la panse et les épis moisis peuvent tuer chevaux, porcs et volailles.
  de:
    name: Mais
    synonyms: [Körnermais, Kukuruz]
    care: Bei Kniehöhe hacken, düngen und anhäufeln und während der Blüte nie dursten lassen. Ernten, wenn die Lieschen papiertrocken sind, und die Kolben luftig und zügig nachtrocknen.
    sowing: In warmen Boden im Block säen, da der Wind bestäubt, und weit entfernt von Zuckermais.
    soil: Tiefgründig und reichlich mit Mist versorgt, ohne Pflugsohle im Wurzelraum.
    toxic: Dürregeschädigte Stängel reichern Nitrat an, zu viel Korn übersäuert Wiederkäuer, und schimmelige Kolben können Pferde, Schweine und Geflügel töten.
  pt:
    name: Milho
    synonyms: [Milho-grão]
    care: Capine, adube e faça amontoa na altura do joelho, e não deixe faltar água quando soltar o cabelo. Colha com a palha seca e termine de secar as espigas em paiol arejado.
    sowing: Semeie em terra quente e em blocos, pois o vento leva o pólen, longe do milho-doce.
    soil: Profundo e bem estercado, sem camada compactada que barre as raízes.
    toxic: Colmos sob seca acumulam nitrato, grão em excesso causa acidose em ruminantes e espigas mofadas podem matar cavalos, porcos e aves.
  it:
    name: Mais
    synonyms: [Granoturco, Frumentone]
    care: Sarchiare, concimare e rincalzare ad altezza di ginocchio, senza far mancare l'acqua quando escono le barbe. Raccogliere con le brattee secche e asciugare presto le pannocchie in luogo ventilato.
    sowing: Seminare in terra calda e a blocchi, perché è impollinato dal vento, lontano dal mais dolce.
    soil: Profondo e ben letamato, senza suola di lavorazione che fermi le radici.
    toxic: Gli stocchi colpiti da siccità accumulano nitrati, troppa granella dà acidosi ai ruminanti e le pannocchie ammuffite possono uccidere cavalli, suini e pollame.
  tr:
    name: Mısır
    synonyms: [Tane mısır, Lazut]
    care: Diz boyuna gelince çapalayın, gübreleyin, boğaz doldurun; püskül çıkarırken asla susuz bırakmayın. Kabuklar kâğıt gibi olunca kırın, koçanları havadar yerde çabucak kurutun.
    sowing: Rüzgârla tozlandığından ısınmış toprağa blok hâlinde, şeker mısırından uzağa ekin.
    soil: Derin, bol çiftlik gübreli, kökü durduracak pulluk tabanı olmayan toprak ister.
    toxic: Kurak görmüş saplar nitrat biriktirir, fazla tane geviş getirenlerde asidoz yapar; küflü koçan at, domuz ve kanatlıları öldürebilir.
  ar:
    name: ذرة صفراء
    synonyms: [ذرة شامية, مستورة, كبال]
    care: اعزقها وسمّدها وردّمها حين تبلغ الركبة، ولا تعطّشها أبدًا عند خروج الحرير. اقطف الكيزان حين تجف أغلفتها وجففها سريعًا في مكان مهوّى.
    sowing: ازرعها في أرض دافئة على هيئة مربعات لأن الريح تلقحها، وبعيدًا عن الذرة السكرية.
    soil: عميقة وافرة السماد البلدي، بلا طبقة صماء تعيق الجذور.
    toxic: السيقان العطشى تراكم النترات، وكثرة الحب تسبب الحماض للمجترات، والكيزان المتعفنة قد تقتل الخيل والخنازير والدواجن.
