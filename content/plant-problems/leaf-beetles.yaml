kind: pest
text:
  en:
    name: Leaf beetles
    signs: Striped, spotted or metallic beetles and their plump larvae chew holes in leaves and flowers or graze them to lace.
    remedy: Shake them into a tray while they are sluggish, and cover young plants until flowering. Clear old stems in autumn to deny the adults a winter home.
  es:
    name: Escarabajos de las hojas
    signs: Escarabajos rayados, moteados o metálicos y sus larvas rechonchas agujerean hojas y flores o las dejan como encaje.
    remedy: Sacúdelos sobre una bandeja cuando estén aletargados y cubre las plantas jóvenes hasta la floración. Retira los tallos viejos en otoño para que no invernen allí.
  fr:
    name: Chrysomèles et criocères
    signs: Des coléoptères rayés, tachetés ou métalliques et leurs larves dodues trouent feuilles et fleurs ou les réduisent en dentelle.
    remedy: Secouez-les sur un plateau tant qu'ils sont engourdis et couvrez les jeunes plants jusqu'à la floraison. Enlevez les vieilles tiges en automne pour les priver d'abri.
  de:
    name: Blattkäfer
    signs: Gestreifte, gepunktete oder metallische Käfer und ihre dicken Larven durchlöchern Blätter und Blüten oder schaben sie netzartig ab.
    remedy: In eine Schale schütteln, solange sie klamm sind, und Jungpflanzen bis zur Blüte abdecken. Alte Stängel im Herbst räumen, damit das Winterquartier fehlt.
  pt:
    name: Vaquinhas
    signs: Besouros listrados, pintados ou metálicos e suas larvas gordas furam folhas e flores ou as deixam rendadas.
    remedy: Sacuda-os numa bandeja enquanto estão lentos e cubra as plantas novas até a florada. Retire as hastes velhas no outono para lhes tirar o abrigo de inverno.
  it:
    name: Crisomele e criocere
    signs: Coleotteri striati, macchiati o metallici e le loro larve tozze bucano foglie e fiori o li riducono a un merletto.
    remedy: Scuoterli in una bacinella finché sono intorpiditi e coprire le piante giovani fino alla fioritura. Togliere i vecchi steli in autunno per privarli del riparo invernale.
  tr:
    name: Yaprak böcekleri
    signs: Çizgili, benekli ya da metalik böcekler ve tombul larvaları yaprak ve çiçekleri deler ya da dantel gibi bırakır.
    remedy: Uyuşukken bir tepsiye silkeleyin, genç bitkileri çiçeklenmeye dek örtün. Kışlak bulamasınlar diye eski sapları sonbaharda kaldırın.
  ar:
    name: خنافس الأوراق
    signs: خنافس مخططة أو منقطة أو معدنية اللون ويرقاتها الممتلئة تثقب الأوراق والأزهار أو تتركها كالشبكة.
    remedy: انفضها في صينية وهي خاملة، وغط النباتات الصغيرة حتى الإزهار. أزل السيقان القديمة في الخريف لتحرمها مأوى الشتاء.
