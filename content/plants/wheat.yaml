botanical: Triticum aestivum
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: hardy
harvest: { days: 130, from: sowing }
soilPh: [6.0, 7.0]
depthCm: 3
weeks:
  sow: [-8, -3]
autumnWeeks: [-4, 2]
problems: [rust, fusarium-head-blight, smut, powdery-mildew, aphids]
text:
  en:
    name: Wheat
    synonyms: [Bread wheat, Common wheat]
    care: Feed as it tillers and again as the stems lengthen, and keep weeds out of the young crop. Reap when a thumbnail no longer dents the grain.
    sowing: Winter varieties need cold to form ears, so drill them in autumn and harvest next summer; spring kinds go in early.
    soil: Firm, fertile clay loam, ideally after a legume and not another cereal.
    toxic: A sudden feed of the grain causes acidosis in cattle, sheep and goats, and colic or laminitis in horses.
  es:
    name: Trigo
    synonyms: [Trigo blando, Trigo harinero]
    care: Abona en el ahijado y otra vez en el encañado, y mantén limpio de hierbas el cultivo joven. Siega cuando la uña ya no marque el grano.
    sowing: Las variedades de invierno necesitan frío para espigar y van en otoño, para segar en verano; las de primavera, temprano.
    soil: Franco arcilloso, fértil y asentado, mejor tras leguminosa que tras otro cereal.
    toxic: Un atracón de grano causa acidosis en vacas, ovejas y cabras, y cólico o laminitis en caballos.
  fr:
    name: Blé tendre
    synonyms: [Blé, Froment]
    care: Fertilisez au tallage puis à la montaison, et gardez propre la jeune culture. Moissonnez quand l'ongle ne raye plus le grain.
    sowing: Les blés d'hiver ont besoin de froid pour épier et se sèment en automne pour l'été suivant ; ceux de printemps, très tôt.
    soil: Limon argileux fertile et rappuyé, après une légumineuse plutôt qu'une céréale.
    toxic: Un excès soudain de grain provoque une acidose chez bovins, moutons et chèvres, et coliques ou fourbure chez le cheval.
  de:
    name: Weizen
    synonyms: [Weichweizen, Brotweizen]
    care: Zur Bestockung und nochmals zum Schossen düngen und den jungen Bestand unkrautfrei halten. Dreschen, wenn sich das Korn mit dem Daumennagel nicht mehr eindrücken lässt.
    sowing: Winterweizen braucht Kälte zur Ährenbildung, daher im Herbst drillen und im Folgesommer ernten; Sommerweizen sehr früh säen.
    soil: Abgesetzter, nährstoffreicher Lehm, besser nach Leguminosen als nach Getreide.
    toxic: Plötzlich viel Korn führt bei Rind, Schaf und Ziege zu Pansenazidose, beim Pferd zu Kolik oder Hufrehe.
  pt:
    name: Trigo
    synonyms: [Trigo-mole, Trigo-comum]
    care: Adube no perfilhamento e de novo no alongamento do colmo, e mantenha a lavoura nova sem mato. Colha quando a unha já não marcar o grão.
    sowing: As variedades de inverno precisam de frio para espigar e vão no outono, para colher no verão; as de primavera, bem cedo.
    soil: Franco-argiloso, fértil e firme, melhor após leguminosa que após outro cereal.
    toxic: Muito grão de repente causa acidose em bovinos, ovinos e caprinos, e cólica ou laminite em cavalos.
  it:
    name: Grano tenero
    synonyms: [Frumento, Grano]
    care: Concimare in accestimento e di nuovo in levata, tenendo pulita la coltura giovane. Mietere quando l'unghia non intacca più il chicco.
    sowing: Le varietà invernali hanno bisogno di freddo per spigare e si seminano in autunno per l'estate dopo; le primaverili molto presto.
    soil: Franco-argilloso, fertile e assestato, meglio dopo una leguminosa che in ristoppio.
    toxic: Un eccesso improvviso di granella causa acidosi in bovini, pecore e capre, e coliche o laminite nei cavalli.
  tr:
    name: Buğday
    synonyms: [Ekmeklik buğday]
    care: Kardeşlenmede ve sapa kalkarken gübreleyin, genç ekini otsuz tutun. Tane tırnakla ezilmeyecek kadar sertleşince biçin.
    sowing: Kışlık çeşitler başak için soğuk ister; güzün ekilir, ertesi yaz biçilir. Yazlıkları ilkbaharın başında ekin.
    soil: Oturmuş, verimli killi tın; tahıl ardına değil, baklagil ardına ekin.
    toxic: Bir kerede fazla tane yemek sığır, koyun ve keçide asidoza, atta sancı ya da arpalamaya yol açar.
  ar:
    name: قمح
    synonyms: [حنطة, قمح طري, بُرّ]
    care: سمّده عند التفريع ثم عند استطالة الساق، وأبق الزرع الصغير خاليًا من الحشائش. احصده حين لا يترك الظفر أثرًا في الحبة.
    sowing: الأصناف الشتوية تحتاج البرد لتسنبل فتُزرع خريفًا وتُحصد في الصيف التالي، والربيعية تُزرع مبكرًا.
    soil: طميية طينية خصبة متماسكة، والأفضل بعد بقول لا بعد حبوب.
    toxic: التهام الحب فجأة يسبب حموضة الكرش للأبقار والأغنام والماعز، والمغص أو التهاب صفائح الحافر للخيل.
