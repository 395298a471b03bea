botanical: Ficus carica
family: Moraceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [6.0, 7.5]
spacingCm: 500
weeks:
  plantOut: [-2, 6]
problems: [fruit-flies, rust, mosaic-virus, birds, root-knot-nematodes]
text:
  en:
    name: Fig
    synonyms: [Common fig]
    care: Pick only when the fruit softens and droops, for it ripens no further off the tree. Where winters are severe, wrap the branches and grow a variety that needs no fig wasp.
    sowing: Pencil-thick winter cuttings root easily. Plant out in spring, confining the roots in cool climates to favour fruit.
    soil: Lean, stony ground is fine; rich soil gives leaves instead of figs.
    toxic: The milky sap of leaves and green fruit can irritate the mouth and cause sun-induced skin burns in horses and cattle.
  es:
    name: Higuera
    synonyms: [Higo, Breva]
    care: Recoge el higo cuando se ablande y cuelgue, porque no madura fuera del árbol. Con inviernos duros, envuelve las ramas y elige una variedad que no necesite caprificación.
    sowing: Las estacas de invierno, gruesas como un lápiz, enraízan fácilmente. Planta en primavera y, en clima fresco, limita las raíces.
    soil: Le basta tierra pobre y pedregosa; la muy fértil da hojas en vez de higos.
    toxic: El látex de hojas y frutos verdes puede irritar la boca y causar quemaduras con el sol a caballos y vacas.
  fr:
    name: Figuier
    synonyms: [Figue]
    care: Cueillez la figue molle et pendante, car elle ne mûrit plus une fois détachée. Sous hiver rude, emmaillotez les branches et choisissez une variété qui se passe du blastophage.
    sowing: Les boutures d'hiver grosses comme un crayon s'enracinent aisément. Plantez au printemps, en bridant les racines sous climat frais.
    soil: Une terre maigre et caillouteuse suffit ; trop riche, elle ne donne que des feuilles.
    toxic: Le latex des feuilles et des fruits verts peut irriter la bouche et photosensibiliser chevaux et bovins.
  de:
    name: Feige
    synonyms: [Feigenbaum, Echte Feige]
    care: Erst pflücken, wenn die Frucht weich wird und hängt, denn sie reift nicht nach. In strengen Wintern die Äste einpacken und eine Sorte wählen, die ohne Feigenwespe trägt.
    sowing: Bleistiftdicke Steckhölzer bewurzeln leicht. Im Frühjahr auspflanzen und in kühlem Klima den Wurzelraum begrenzen.
    soil: Magerer, steiniger Grund genügt; fetter Boden bringt Blätter statt Feigen.
    toxic: Der Milchsaft von Blättern und grünen Früchten kann bei Pferden und Rindern das Maul reizen und die Haut lichtempfindlich machen.
  pt:
    name: Figueira
    synonyms: [Figo]
    care: Colha o figo quando amolecer e pender, pois não amadurece fora do pé. Onde o inverno é rigoroso, embrulhe os ramos e escolha variedade que dispense a vespa polinizadora.
    sowing: Estacas de inverno da grossura de um lápis enraízam facilmente. Plante na primavera, contendo as raízes em clima fresco.
    soil: Terra magra e pedregosa serve; a muito rica dá folhas em vez de figos.
    toxic: O leite das folhas e dos frutos verdes pode irritar a boca e causar queimaduras ao sol em cavalos e bovinos.
  it:
    name: Fico
    synonyms: [Fico comune, Fiorone]
    care: Cogli il frutto quando è molle e pende, perché staccato non matura più. Dove l'inverno è rigido, fascia i rami e scegli una varietà che non richieda caprificazione.
    sowing: Le talee invernali grosse come una matita radicano facilmente. Pianta in primavera, contenendo le radici nei climi freschi.
    soil: Basta terra magra e sassosa; quella grassa dà foglie invece di fichi.
    toxic: Il lattice di foglie e frutti verdi può irritare la bocca e causare scottature al sole a cavalli e bovini.
  tr:
    name: İncir
    synonyms: [Yemiş, Sarılop]
    care: Dalından kopunca olgunlaşmadığı için yumuşayıp boynunu bükünce toplayın. Kışı sert yerlerde dalları sarın ve ilekleme istemeyen bir çeşit yetiştirin.
    sowing: Kalem kalınlığındaki kış çelikleri kolay köklenir. İlkbaharda dikin, serin iklimde verim için kök alanını sınırlayın.
    soil: Zayıf, taşlı toprak yeter; kuvvetli toprak incir yerine yaprak verir.
    toxic: Yaprak ve ham meyvenin sütü at ve sığırda ağzı tahriş edebilir, güneşte deri yanığı yapabilir.
  ar:
    name: التين
    synonyms: [كرموس, كرموص, حماط, شريحة]
    care: اقطف الثمرة حين تلين وتتدلى، فهي لا تنضج بعد قطفها. حيث يقسو الشتاء لُفّ الأغصان واختر صنفًا لا يحتاج إلى دبور التين.
    sowing: تتجذر العقل الشتوية بغلظ القلم بسهولة. اغرس ربيعًا، واحصر الجذور في المناخ البارد لتشجيع الإثمار.
    soil: تكفيه أرض فقيرة حجرية، فالخصبة تعطي ورقًا بدل التين.
    toxic: قد يهيّج حليب الأوراق والثمار الفجة الفم ويسبب حروقًا جلدية تحت الشمس للخيل والأبقار.
