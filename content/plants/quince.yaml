botanical: Cydonia oblonga
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [6.0, 6.8]
spacingCm: 400
weeks:
  plantOut: [-6, -1]
autumnWeeks: [0, 5]
problems: [fire-blight, leaf-spot, brown-rot, codling-moth]
text:
  en:
    name: Quince
    synonyms: [Common quince]
    care: One tree is enough to set fruit; prune lightly, since it flowers at the shoot tips. Pick when golden and fragrant, and store apart from other produce, which takes on the scent.
    sowing: Plant while dormant in a sheltered corner. Winter hardwood cuttings and rooted suckers of ungrafted trees take readily.
    soil: Rich, damp ground low in lime; it enjoys the bank of a ditch.
    toxic: Chewed pips release cyanide, so large amounts of pulp waste are unsafe for ruminants, horses and pigs.
  es:
    name: Membrillero
    synonyms: [Membrillo]
    care: Un solo árbol basta para cuajar; poda poco, porque florece en las puntas. Recoge los membrillos dorados y fragantes y guárdalos aparte, pues perfuman todo lo demás.
    sowing: Planta en reposo en un rincón abrigado. Las estacas de invierno y los hijuelos de pies sin injertar prenden fácilmente.
    soil: Fértil, húmedo y con poca cal; le gusta el borde de una acequia.
    toxic: Las pepitas masticadas liberan cianuro, por lo que mucho bagazo es peligroso para rumiantes, caballos y cerdos.
  fr:
    name: Cognassier
    synonyms: [Coing]
    care: Un seul arbre suffit ; taillez peu, car il fleurit au bout des rameaux. Cueillez les coings dorés et odorants, puis rangez-les à part, leur parfum imprégnant tout.
    sowing: Plantez hors sève dans un coin abrité. Boutures d'hiver et drageons de sujets non greffés reprennent facilement.
    soil: Riche, frais et peu calcaire ; il se plaît au bord d'un fossé.
    toxic: Les pépins mâchés libèrent du cyanure, d'où le danger du marc en quantité pour ruminants, chevaux et porcs.
  de:
    name: Quitte
    synonyms: [Apfelquitte, Birnenquitte]
    care: Ein Baum genügt zur Befruchtung; nur wenig schneiden, denn er blüht an den Triebspitzen. Goldgelb und duftend ernten und getrennt lagern, weil anderes Obst den Geruch annimmt.
    sowing: In der Ruhezeit an einen geschützten Platz setzen. Steckhölzer und Ausläufer wurzelechter Bäume wachsen leicht an.
    soil: Nahrhaft, feucht und kalkarm, gern am Rand eines Grabens.
    toxic: Zerkaute Kerne setzen Blausäure frei, daher ist viel Trester für Wiederkäuer, Pferde und Schweine gefährlich.
  pt:
    name: Marmeleiro
    synonyms: [Marmelo, Gamboa]
    care: Uma só árvore já frutifica; pode pouco, pois floresce nas pontas dos ramos. Colha os marmelos dourados e perfumados e guarde-os à parte, porque passam o cheiro a tudo.
    sowing: Plante na dormência, em canto abrigado. Estacas de inverno e rebentos de pés não enxertados pegam com facilidade.
    soil: Rico, úmido e com pouco calcário; gosta da beira de uma vala.
    toxic: As sementes mastigadas liberam cianeto, por isso muito bagaço é perigoso para ruminantes, cavalos e porcos.
  it:
    name: Cotogno
    synonyms: [Mela cotogna, Pera cotogna]
    care: Basta un solo albero; pota poco, perché fiorisce in punta ai rami. Raccogli le cotogne dorate e profumate e conservale a parte, o l'altra frutta ne prenderà l'odore.
    sowing: Pianta a riposo in un angolo riparato. Talee legnose e polloni di piante non innestate attecchiscono facilmente.
    soil: Ricco, umido e poco calcareo; sta bene sul bordo di un fosso.
    toxic: I semi masticati liberano cianuro, quindi molti scarti di lavorazione sono pericolosi per ruminanti, cavalli e maiali.
  tr:
    name: Ayva
    synonyms: [Ayva ağacı]
    care: Meyve için tek ağaç yeter; sürgün uçlarında çiçeklendiğinden hafif budayın. Sararıp koku salınca toplayın ve kokusu başka ürünlere sindiği için ayrı saklayın.
    sowing: Kış dinlenmesinde kuytu bir köşeye dikin. Odun çelikleri ve aşısız ağaçların dip sürgünleri kolay tutar.
    soil: Zengin, nemli ve az kireçli toprak; ark kenarlarını sever.
    toxic: Çiğnenen çekirdekler siyanür saldığından fazla posa geviş getirenler, atlar ve domuzlar için tehlikelidir.
  ar:
    name: السفرجل
    synonyms: [سفرجل بلدي, حيوة]
    care: تكفي شجرة واحدة للعقد، وقلّمها بخفة لأنها تزهر على أطراف الأغصان. اقطف الثمار ذهبية فواحة وخزّنها وحدها، فرائحتها تنتقل إلى غيرها.
    sowing: اغرسه في طور السكون في ركن محمي. العقل الشتوية وخلفات الأشجار غير المطعّمة تنجح بسهولة.
    soil: خصبة رطبة قليلة الكلس، ويجود على حواف السواقي.
    toxic: تطلق البذور الممضوغة السيانيد، لذا فكثرة التفل خطرة على المجترات والخيل والخنازير.
