botanical: Oryza sativa
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 1
harvest: { days: 120, from: transplanting }
soilPh: [5.5, 7.0]
spacingCm: 20
depthCm: 1.5
weeks:
  startIndoors: [-3, 0]
  plantOut: [3, 6]
  sow: [2, 5]
problems: [rice-blast, stem-borers, bacterial-blight, birds, rodents]
text:
  en:
    name: Rice
    synonyms: [Paddy]
    care: Keep a shallow flood over the roots to smother weeds, above all through flowering. Drain a fortnight before harvest and cut when most of each panicle has turned golden.
    sowing: Soak the seed until it chits, raise it in a wet nursery and transplant two or three seedlings to a hill.
    soil: Level, puddled clay that holds water; upland kinds manage on moist loam.
  es:
    name: Arroz
    synonyms: [Arroz cáscara, Palay]
    care: Mantén una lámina de agua baja que ahogue la maleza, sobre todo en floración. Desagua quince días antes de cosechar y siega cuando casi toda la panícula esté dorada.
    sowing: Remoja la semilla hasta que apunte, críala en almácigo húmedo y trasplanta dos o tres plantas por golpe.
    soil: Arcilla nivelada y fangueada que retenga el agua; al de secano le basta tierra húmeda.
  fr:
    name: Riz
    synonyms: [Paddy]
    care: Maintenez une faible lame d'eau qui étouffe les herbes, surtout à la floraison. Asséchez quinze jours avant la récolte et coupez quand les panicules sont presque entièrement dorées.
    sowing: Faites prégermer les graines, élevez-les en pépinière humide et repiquez deux ou trois brins par touffe.
    soil: Argile nivelée et mise en boue ; le riz pluvial se contente d'un limon frais.
  de:
    name: Reis
    synonyms: [Nassreis]
    care: Flach überstaut halten, um Unkraut zu ersticken, vor allem während der Blüte. Zwei Wochen vor der Ernte ablassen und schneiden, wenn die Rispen größtenteils golden sind.
    sowing: Die Saat bis zum Ankeimen einweichen, im nassen Saatbeet vorziehen und je zwei bis drei Sämlinge zusammen setzen.
    soil: Ebener, verschlämmter Ton, der Wasser hält; Trockenreis genügt feuchter Lehm.
  pt:
    name: Arroz
    synonyms: [Arroz irrigado, Arroz de sequeiro]
    care: Mantenha uma lâmina de água rasa para abafar o mato, sobretudo na floração. Drene quinze dias antes da colheita e corte quando quase toda a panícula estiver dourada.
    sowing: Demolhe a semente até apontar, forme as mudas em viveiro úmido e transplante duas ou três por cova.
    soil: Argila nivelada e enlameada que segure a água; ao de sequeiro basta terra úmida.
  it:
    name: Riso
    synonyms: [Risone]
    care: Mantenere un velo d'acqua che soffochi le infestanti, soprattutto in fioritura. Mettere in asciutta quindici giorni prima del raccolto e mietere quando le pannocchie sono quasi tutte dorate.
    sowing: Ammollare il seme finché germina, allevarlo in semenzaio umido e trapiantare due o tre piantine per cespo.
    soil: Argilla livellata e lavorata in acqua che tenga l'acqua; al riso in asciutta basta terra fresca.
  tr:
    name: Çeltik
    synonyms: [Pirinç]
    care: Otları boğmak için, özellikle çiçeklenmede, tavada sığ su tutun. Hasattan iki hafta önce suyu boşaltın, salkımların çoğu altın sarısı olunca biçin.
    sowing: Tohumu burunlanana dek ıslatın, sulu fidelikte büyütüp her ocağa iki üç fide dikin.
    soil: Tesviyeli, su tutan balçık ister; kır çeltiğine nemli tın yeter.
  ar:
    name: أرز
    synonyms: [رز, روز, شلب]
    care: أبق طبقة ماء ضحلة تخنق الحشائش، ولا سيما وقت الإزهار. اصرف الماء قبل الحصاد بأسبوعين، واحصد حين يصير معظم السنبلة ذهبيًا.
    sowing: انقع البذور حتى تلسّن، وربّها في مشتل رطب، ثم اشتل شتلتين أو ثلاثًا في كل جورة.
    soil: طينية مستوية ملوّطة تحبس الماء، وأصناف المرتفعات تكفيها طميية رطبة.
