botanical: Valerianella locusta
family: Caprifoliaceae
group: vegetable
life: annual
part: leaf
sun: partial
frost: hardy
waterEveryDays: 4
harvest:
  days: 60
  from: sowing
soilPh: [6, 7.2]
spacingCm: 8
depthCm: 1
weeks:
  sow: [-6, -3]
autumnWeeks: [-10, -3]
problems: [powdery-mildew, downy-mildew, grey-mould]
text:
  en:
    name: Lamb's lettuce
    synonyms: [Corn salad, Mâche]
    care: Cut whole rosettes at the root all winter, but never while frozen. Under glass, air it on every mild day.
    sowing: It comes up slowly and only in cool ground; press the seed in with a board.
    soil: Weed-free and settled, living on what the summer crop left.
  es:
    name: Canónigo
    synonyms: [Hierba de los canónigos]
    care: Corta rosetas enteras a ras de raíz todo el invierno, pero nunca heladas. Bajo cubierta, ventila cada día templado.
    sowing: Nace despacio y solo en tierra fresca; aprieta la semilla con una tabla.
    soil: Limpio y asentado; vive de lo que dejó el cultivo de verano.
  fr:
    name: Mâche
    synonyms: [Doucette, Rampon]
    care: Coupez les rosettes entières au collet tout l'hiver, mais jamais gelées. Sous abri, aérez à chaque journée douce.
    sowing: Elle lève lentement et seulement en terre fraîche ; plombez le semis avec une planchette.
    soil: Propre et tassé ; elle vit des restes de la culture d'été.
  de:
    name: Feldsalat
    synonyms: [Vogerlsalat, Nüsslisalat, Rapunzel]
    care: Den ganzen Winter ganze Rosetten am Wurzelhals schneiden, aber nie gefroren. Unter Glas an jedem milden Tag lüften.
    sowing: Er keimt langsam und nur in kühler Erde; die Saat mit einem Brett andrücken.
    soil: Unkrautfrei und abgesetzt; ihm genügt, was die Sommerkultur übrig ließ.
  pt:
    name: Alface-de-cordeiro
    synonyms: [Canónigos]
    care: Corte rosetas inteiras rente à raiz durante o inverno, mas nunca congeladas. Na estufa, ventile em todo dia ameno.
    sowing: Nasce devagar e só em terra fresca; firme a semente com uma tábua.
    soil: Limpo e assentado; vive do que a cultura de verão deixou.
  it:
    name: Valerianella
    synonyms: [Songino, Soncino]
    care: Taglia rosette intere al colletto per tutto l'inverno, ma mai quando sono gelate. In serra arieggia in ogni giornata mite.
    sowing: Nasce piano e solo in terra fresca; pressa il seme con una tavola.
    soil: Pulito e assestato; vive di ciò che ha lasciato la coltura estiva.
  tr:
    name: Kuzu gevreği
    synonyms: [Maş salatası]
    care: Kış boyunca rozetleri kök boğazından kesin, ama donmuşken dokunmayın. Örtü altında her ılık gün havalandırın.
    sowing: Yavaş ve yalnızca serin toprakta çimlenir; tohumu tahtayla bastırın.
    soil: Otsuz ve oturmuş toprak; yaz ürününden kalanla yetinir.
  ar:
    name: خس النعجة
    synonyms: [خس الحمل]
    care: تُقطع الوريدات كاملة عند الجذر طوال الشتاء، لكن ليس وهي متجمدة. وتحت الغطاء يُهوّى في كل يوم معتدل.
    sowing: ينبت ببطء وفي الأرض الباردة فقط، وتُكبس بذوره بلوح.
    soil: تربة مستقرة خالية من الأعشاب، ويكفيه ما تركه محصول الصيف.
