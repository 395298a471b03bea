botanical: Lolium perenne
family: Poaceae
group: fodder
life: perennial
part: leaf
sun: full
frost: hardy
harvest: { days: 65, from: sowing }
soilPh: [5.8, 7.0]
depthCm: 1
weeks:
  sow: [-4, 4]
autumnWeeks: [-10, -5]
problems: [rust, ergot, leaf-spot, armyworms]
text:
  en:
    name: Perennial ryegrass
    synonyms: [Ryegrass, English ryegrass]
    care: Graze when each tiller carries three leaves, then move the stock on and let it recover. Cut silage before the heads emerge, as feed value drops quickly afterwards.
    sowing: Broadcast on a fine, rolled bed in late summer or spring, and graze lightly once a tug no longer uproots it.
    soil: Fertile, moist and on the heavy side; it stalls in summer drought.
    toxic: A fungus living in some strains causes staggers in sheep, cattle and horses, and lush spring growth can bring on grass tetany or laminitis.
  es:
    name: Raigrás inglés
    synonyms: [Ballica, Ray-grass, Vallico]
    care: Pastorea cuando cada hijuelo tenga tres hojas y luego retira el ganado para que se recupere. Corta para ensilar antes de espigar, porque después pierde calidad enseguida.
    sowing: Siembra a voleo en cama fina y rulada a finales de verano o en primavera, y pastorea ligeramente cuando resista un tirón.
    soil: Fértil, fresco y más bien pesado; se detiene con la sequía estival.
    toxic: Un hongo interno de algunas variedades causa temblores en ovejas, vacas y caballos, y el brote primaveral puede provocar tetania o laminitis.
  fr:
    name: Ray-grass anglais
    synonyms: [Ivraie vivace]
    care: Faites pâturer au stade trois feuilles par talle, puis sortez les bêtes pour le laisser repousser. Ensilez avant l'épiaison, car sa valeur chute vite ensuite.
    sowing: Semez à la volée sur sol fin et roulé, en fin d'été ou au printemps, et pâturez légèrement dès qu'il résiste à l'arrachage.
    soil: Fertile, frais et plutôt lourd ; il s'arrête en sécheresse estivale.
    toxic: Un champignon hébergé par certaines variétés fait tituber moutons, bovins et chevaux, et l'herbe de printemps peut déclencher tétanie ou fourbure.
  de:
    name: Deutsches Weidelgras
    synonyms: [Englisches Raygras, Ausdauernder Lolch]
    care: Im Dreiblattstadium beweiden, dann umtreiben und nachwachsen lassen. Silage vor dem Ährenschieben schneiden, denn danach sinkt der Futterwert schnell.
    sowing: Im Spätsommer oder Frühjahr auf ein feines, gewalztes Saatbett streuen und erst leicht beweiden, wenn es der Rupfprobe standhält.
    soil: Nährstoffreich, frisch und eher schwer; bei Sommerdürre stockt der Wuchs.
    toxic: Ein Pilz in manchen Sorten lässt Schafe, Rinder und Pferde taumeln, und üppiges Frühjahrsgras kann Weidetetanie oder Hufrehe auslösen.
  pt:
    name: Azevém-perene
    synonyms: [Azevém, Raigrás-inglês]
    care: Pasteje quando cada perfilho tiver três folhas e depois retire o gado para que se recupere. Corte para silagem antes de espigar, pois depois o valor nutritivo cai depressa.
    sowing: Semeie a lanço em leito fino e rolado, no fim do verão ou na primavera, e pasteje de leve quando resistir a um puxão.
    soil: Fértil, fresco e mais para pesado; estaciona na seca de verão.
    toxic: Um fungo interno de algumas variedades causa tremores em ovinos, bovinos e cavalos, e o broto de primavera pode provocar tetania ou laminite.
  it:
    name: Loietto perenne
    synonyms: [Loglio perenne, Loietto inglese]
    care: Pascolare quando ogni germoglio ha tre foglie, poi spostare gli animali e lasciarlo ricrescere. Tagliare per l'insilato prima della spigatura, perché dopo il valore nutritivo cala in fretta.
    sowing: Seminare a spaglio su letto fine e rullato a fine estate o in primavera, e pascolare leggero quando resiste allo strappo.
    soil: Fertile, fresco e piuttosto pesante; si ferma con la siccità estiva.
    toxic: Un fungo interno ad alcune varietà fa barcollare pecore, bovini e cavalli, e l'erba primaverile può scatenare tetania o laminite.
  tr:
    name: İngiliz çimi
    synonyms: [Çok yıllık çim]
    care: Her kardeş üç yapraklı olunca otlatın, sonra hayvanı çekip dinlendirin. Silajı başak çıkmadan biçin; ardından yem değeri hızla düşer.
    sowing: Yaz sonunda ya da ilkbaharda ince, merdanelenmiş yatağa serpin; çekince sökülmez olduğunda hafif otlatın.
    soil: Verimli, nemli, ağırca toprak ister; yaz kuraklığında büyümesi durur.
    toxic: Bazı çeşitlerin içinde yaşayan mantar koyun, sığır ve atı sendeletir; gür bahar otu çayır tetanisi ya da arpalama yapabilir.
  ar:
    name: زوان معمر
    synonyms: [راي جراس, حشيشة الراي, جازون]
    care: ارعه حين تحمل كل خلفة ثلاث أوراق، ثم انقل القطيع ودعه يتعافى. حشّه للسيلاج قبل طرد السنابل، فقيمته الغذائية تهبط سريعًا بعدها.
    sowing: انثره على مهد ناعم مدحول آخر الصيف أو في الربيع، وارعه خفيفًا حين لا ينقلع بالشد.
    soil: خصبة رطبة مائلة إلى الثقل، ويتوقف نموه في جفاف الصيف.
    toxic: فطر يعيش داخل بعض سلالاته يسبب الترنح للأغنام والأبقار والخيل، ونمو الربيع الغض قد يسبب كزاز المراعي أو التهاب صفائح الحافر.
