kind: pest
text:
  en:
    name: Mealybugs
    signs: White, cottony insects pack leaf joints and fruit stalks, making everything below them sticky.
    remedy: Isolate new plants, dab small colonies with a swab dipped in alcohol and keep ants away. For larger outbreaks use soap spray or release Cryptolaemus ladybirds.
  es:
    name: Cochinillas algodonosas
    signs: Insectos blancos como algodón se apiñan en axilas y pedúnculos y dejan pegajoso todo lo de abajo.
    remedy: Aísla las plantas nuevas, toca los focos con un algodón con alcohol y aleja las hormigas. En ataques mayores usa jabón o suelta mariquitas Cryptolaemus.
  fr:
    name: Cochenilles farineuses
    signs: Des insectes blancs et cotonneux s'entassent aux aisselles et aux pédoncules, rendant tout collant en dessous.
    remedy: Isolez les nouvelles plantes, tamponnez les petits foyers à l'alcool et éloignez les fourmis. En cas de pullulation, savonnez ou lâchez des coccinelles Cryptolaemus.
  de:
    name: Wollläuse
    signs: Weiße, watteartige Tiere drängen sich in Blattachseln und an Fruchtstielen und verkleben alles darunter.
    remedy: Neue Pflanzen getrennt stellen, kleine Herde mit Alkohol betupfen und Ameisen fernhalten. Bei starkem Befall Seifenlösung spritzen oder Australische Marienkäfer aussetzen.
  pt:
    name: Cochonilhas-farinhentas
    signs: Insetos brancos como algodão se juntam nas axilas e pedúnculos e deixam pegajoso tudo o que fica abaixo.
    remedy: Isole as plantas novas, passe algodão com álcool nos focos e afaste as formigas. Em ataques maiores use calda de sabão ou solte joaninhas Cryptolaemus.
  it:
    name: Cocciniglie cotonose
    signs: Insetti bianchi e cotonosi si ammassano su ascelle e peduncoli, rendendo appiccicoso tutto ciò che sta sotto.
    remedy: Isolare le piante nuove, tamponare i piccoli focolai con alcol e tenere lontane le formiche. Negli attacchi estesi usare sapone o lanciare coccinelle Cryptolaemus.
  tr:
    name: Unlu bitler
    signs: Pamuksu beyaz böcekler yaprak koltuklarına ve meyve saplarına yığılır, altlarındaki her yeri yapış yapış eder.
    remedy: Yeni bitkileri ayrı tutun, küçük kümeleri alkollü pamukla silin, karıncaları uzaklaştırın. Yayılmışsa sabunlu su kullanın ya da Cryptolaemus uğur böceği salın.
  ar:
    name: البق الدقيقي
    signs: حشرات بيضاء قطنية تتكدس في آباط الأوراق وأعناق الثمار وتجعل ما تحتها لزجًا.
    remedy: اعزل النباتات الجديدة، وامسح البؤر الصغيرة بقطنة فيها كحول، وأبعد النمل. عند التفشي رش الصابون أو أطلق دعسوقة كريبتوليمس.
