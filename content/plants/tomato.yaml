botanical: Solanum lycopersicum
family: Solanaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 70
  from: transplanting
soilPh: [6.0, 6.8]
spacingCm: 60
depthCm: 0.5
weeks:
  startIndoors: [-8, -6]
  plantOut: [1, 4]
problems: [late-blight, early-blight, blossom-end-rot, whitefly, fruit-splitting]
text:
  en:
    name: Tomato
    synonyms: []
    care: Tie tall varieties to a stake and pinch out their side shoots weekly, but leave bush types unpruned. Water evenly at the base, since wet leaves invite blight and sudden soakings split the fruit.
    sowing: Raise on a warm, bright sill and plant out up to the lowest leaves; the buried stem grows extra roots.
    soil: Deep, compost-rich ground that has had a long rest from potatoes and tomatoes.
    toxic: Leaves, stems and green fruit contain alkaloids that harm cattle, sheep, goats, horses, rabbits and poultry.
  es:
    name: Tomate
    synonyms: [Jitomate, Tomatera]
    care: Entutora las variedades altas y quítales los chupones cada semana; las de mata baja no se podan. Riega al pie con regularidad, pues la hoja mojada atrae el mildiu y los excesos rajan el fruto.
    sowing: Haz el semillero con calor y luz y trasplanta hasta las primeras hojas; el tallo enterrado echa más raíces.
    soil: Profundo, rico en compost y sin patatas ni tomates en los últimos años.
    toxic: Hojas, tallos y frutos verdes tienen alcaloides dañinos para vacas, ovejas, cabras, caballos, conejos y aves.
  fr:
    name: Tomate
    synonyms: []
    care: Tuteurez les variétés hautes et ôtez leurs gourmands chaque semaine, sans tailler les buissonnantes. Arrosez régulièrement au pied, car le feuillage mouillé attire le mildiou et les à-coups font éclater les fruits.
    sowing: Semez au chaud en pleine lumière, puis enterrez le plant jusqu'aux premières feuilles pour que la tige s'enracine.
    soil: Terre profonde, riche en compost, sans pommes de terre ni tomates depuis plusieurs années.
    toxic: Les alcaloïdes des feuilles, tiges et fruits verts intoxiquent bovins, moutons, chèvres, chevaux, lapins et volailles.
  de:
    name: Tomate
    synonyms: [Paradeiser]
    care: Stabtomaten aufbinden und wöchentlich ausgeizen, Buschtomaten wachsen lassen. Gleichmäßig von unten gießen, denn nasses Laub fördert Braunfäule und plötzliche Wassergaben lassen die Früchte platzen.
    sowing: Warm und hell vorziehen und bis zu den untersten Blättern einpflanzen; der Stängel bildet zusätzliche Wurzeln.
    soil: Tiefgründig und kompostreich, mit mehrjährigem Abstand zu Kartoffeln und Tomaten.
    toxic: Blätter, Stängel und grüne Früchte enthalten Alkaloide, die Rindern, Schafen, Ziegen, Pferden, Kaninchen und Geflügel schaden.
  pt:
    name: Tomate
    synonyms: [Tomateiro]
    care: Tutore as variedades altas e faça a desbrota toda semana; as rasteiras dispensam poda. Regue no pé com regularidade, pois folha molhada chama a requeima e água de repente racha os frutos.
    sowing: Faça as mudas com calor e luz e enterre até as primeiras folhas; o caule coberto cria mais raízes.
    soil: Profundo, rico em composto e sem batata nem tomate nos últimos anos.
    toxic: Folhas, caules e frutos verdes têm alcaloides nocivos a bovinos, ovelhas, cabras, cavalos, coelhos e aves.
  it:
    name: Pomodoro
    synonyms: []
    care: Lega le varietà alte a un tutore e togli le femminelle ogni settimana, senza potare quelle a cespuglio. Annaffia al piede con costanza, perché le foglie bagnate attirano la peronospora e gli sbalzi spaccano i frutti.
    sowing: Semina al caldo e in piena luce, poi interra fino alle prime foglie; il fusto emette nuove radici.
    soil: Profondo, ricco di compost, senza patate né pomodori da qualche anno.
    toxic: Foglie, fusti e frutti verdi contengono alcaloidi nocivi per bovini, pecore, capre, cavalli, conigli e pollame.
  tr:
    name: Domates
    synonyms: []
    care: Sırık çeşitleri hereğe bağlayıp her hafta koltuklarını alın, oturak çeşitleri budamayın. Dipten ve düzenli sulayın; ıslak yaprak mildiyöyü çağırır, ani bol su meyveyi çatlatır.
    sowing: Fideyi sıcak ve aydınlık yerde yetiştirip ilk yapraklarına kadar gömün; gömülen gövde yeni kök verir.
    soil: Birkaç yıldır patates ve domates görmemiş, derin, bol kompostlu toprak.
    toxic: Yaprak, sap ve yeşil meyvedeki alkaloitler sığır, koyun, keçi, at, tavşan ve kümes hayvanlarına zarar verir.
  ar:
    name: طماطم
    synonyms: [بندورة, قوطة, مطيشة, طماط]
    care: اربط الأصناف الطويلة إلى دعامة وأزل فروعها الجانبية أسبوعيًا، واترك القصيرة بلا تقليم. اسقِ عند القاعدة بانتظام، فبلل الأوراق يجلب اللفحة والري الغزير المفاجئ يشقق الثمار.
    sowing: ربِّ الشتلات في مكان دافئ مضيء واغرسها حتى أوراقها السفلى، فالساق المدفونة تُخرج جذورًا إضافية.
    soil: تربة عميقة غنية بالكمبوست لم تُزرع بطاطس ولا طماطم منذ سنوات.
    toxic: في الأوراق والسيقان والثمار الخضراء قلويدات تضر الأبقار والأغنام والماعز والخيول والأرانب والدواجن.
