text:
  en:
    name: Erysipelas
    signs: Pigs run a fever with stiff joints and red diamond-shaped patches, while turkeys die suddenly with a swollen snood.
    vet: Fever or skin patches need treatment that day; wear gloves, since it infects people through cuts.
  es:
    name: Mal rojo (erisipela)
    signs: Los cerdos tienen fiebre, rigidez y manchas rojas en rombo; los pavos mueren de golpe con la carúncula hinchada.
    vet: La fiebre o las manchas deben tratarse ese día; usa guantes, porque infecta a las personas por las heridas.
  fr:
    name: Rouget
    signs: Le porc a fièvre, raideur et plaques rouges en losange ; la dinde meurt brusquement, la pendeloque enflée.
    vet: Fièvre ou plaques se traitent le jour même ; portez des gants, car l’homme s’infecte par les coupures.
  de:
    name: Rotlauf
    signs: Schweine fiebern, gehen steif und zeigen rote Backsteinblattern, Puten verenden plötzlich mit geschwollenem Stirnzapfen.
    vet: Fieber oder Hautflecken noch am selben Tag behandeln lassen; Handschuhe tragen, da Menschen sich über Wunden anstecken.
  pt:
    name: Erisipela (ruiva)
    signs: Porcos têm febre, juntas rígidas e placas vermelhas em losango; perus morrem de repente com a carúncula inchada.
    vet: Febre ou placas devem ser tratadas no dia; use luvas, pois infecta pessoas por cortes.
  it:
    name: Mal rosso
    signs: I maiali hanno febbre, rigidità e chiazze rosse a losanga; i tacchini muoiono di colpo con la caruncola gonfia.
    vet: Febbre o chiazze vanno curate in giornata; usa i guanti, poiché infetta l’uomo attraverso i tagli.
  tr:
    name: Yılancık
    signs: Domuzda ateş, tutuk eklemler ve baklava biçimli kırmızı lekeler olur; hindi ibiği şişerek aniden ölür.
    vet: Ateş veya lekeler o gün tedavi ister; kesiklerden insana bulaştığı için eldiven kullanın.
  ar:
    name: الحمرة
    signs: تصاب الخنازير بحمى وتيبّس وبقع حمراء معيّنة الشكل، وينفق الرومي فجأة وزائدة رأسه متورمة.
    vet: الحمى أو البقع تحتاج علاجًا في يومها، والبس قفازات لأنها تعدي الإنسان عبر الجروح.
