botanical: Beta vulgaris
family: Amaranthaceae
group: fodder
life: annual
part: root
sun: full
frost: halfHardy
waterEveryDays: 10
harvest: { days: 170, from: sowing }
soilPh: [6.2, 7.2]
spacingCm: 25
depthCm: 2
weeks:
  sow: [-3, 3]
problems: [leaf-miners, leaf-spot, aphids, flea-beetles, bolting]
text:
  en:
    name: Fodder beet
    synonyms: [Mangold, Mangelwurzel, Mangel]
    care: Single the seedlings and hoe until the leaves meet across the rows. Lift before hard frost, twist off the tops without wounding the crown and clamp under straw for late-winter feed.
    sowing: Drill into a fine bed once the worst cold is over, as chilled seedlings run to seed.
    soil: Deep, limed and manured the autumn before, with enough boron to prevent heart rot.
    toxic: Roots introduced too quickly cause acidosis in cattle and sheep or may choke them, and fresh tops carry oxalate and nitrate.
  es:
    name: Remolacha forrajera
    synonyms: [Betarraga forrajera, Betabel forrajero]
    care: Deja una planta por golpe y escarda hasta que cierren las líneas. Arranca antes de las heladas fuertes, quita las hojas sin herir el cuello y guarda bajo paja para el final del invierno.
    sowing: Siembra en cama fina pasado el frío más duro, porque las plántulas que lo sufren se espigan.
    soil: Profundo, encalado y estercolado el otoño anterior, con boro contra el mal de corazón.
    toxic: Las raíces dadas sin adaptación causan acidosis en vacas y ovejas o las atragantan, y las hojas frescas llevan oxalatos y nitratos.
  fr:
    name: Betterave fourragère
    synonyms: [Disette]
    care: Démariez puis binez jusqu'à la fermeture des rangs. Arrachez avant les fortes gelées, tordez les fanes sans blesser le collet et mettez en silo sous paille pour la fin de l'hiver.
    sowing: Semez en terre fine une fois les grands froids passés, car les plantules refroidies montent à graine.
    soil: Profond, chaulé, fumé dès l'automne, avec assez de bore contre la pourriture du cœur.
    toxic: Sans transition, les racines causent une acidose chez bovins et moutons ou les étouffent, et les fanes fraîches contiennent oxalates et nitrates.
  de:
    name: Futterrübe
    synonyms: [Runkelrübe, Dickwurz]
    care: Vereinzeln und hacken, bis die Reihen schließen. Vor starkem Frost roden, das Blatt abdrehen, ohne den Kopf zu verletzen, und für den Spätwinter unter Stroh einmieten.
    sowing: Nach der ärgsten Kälte in ein feines Saatbett drillen, denn unterkühlte Sämlinge bilden Schosser.
    soil: Tiefgründig, gekalkt und im Herbst gemistet, mit genug Bor gegen Herzfäule.
    toxic: Zu rasch angefütterte Rüben übersäuern Rinder und Schafe oder verstopfen den Schlund, und frisches Blatt enthält Oxalat und Nitrat.
  pt:
    name: Beterraba-forrageira
    synonyms: [Beterraba de forragem]
    care: Deixe uma planta por cova e capine até as linhas fecharem. Arranque antes das geadas fortes, torça as folhas sem ferir o colo e guarde sob palha para o fim do inverno.
    sowing: Semeie em leito fino depois do pior frio, pois as plântulas que o sofrem espigam.
    soil: Profundo, corrigido e estercado no outono anterior, com boro contra o coração-negro.
    toxic: Raízes dadas sem adaptação causam acidose ou engasgo em bovinos e ovinos, e as folhas frescas contêm oxalato e nitrato.
  it:
    name: Barbabietola da foraggio
    synonyms: [Bietola da foraggio]
    care: Diradare e sarchiare finché le file si chiudono. Estirpare prima delle forti gelate, torcere le foglie senza ferire il colletto e conservare in cumulo sotto paglia per fine inverno.
    sowing: Seminare su letto fine passato il freddo peggiore, perché le plantule infreddolite vanno in prefioritura.
    soil: Profondo, calcitato e letamato in autunno, con boro sufficiente contro il mal del cuore.
    toxic: Le radici introdotte troppo in fretta causano acidosi o soffocamento in bovini e ovini, e le foglie fresche contengono ossalati e nitrati.
  tr:
    name: Hayvan pancarı
    synonyms: [Yem pancarı, Yemlik pancar]
    care: Tekleme yapın, yapraklar sırayı kapatana dek çapalayın. Sert dondan önce sökün, başını yaralamadan yaprakları koparın ve kış sonu yemi için saman altında saklayın.
    sowing: Ağır soğuklar geçince ince hazırlanmış yatağa ekin; üşüyen fide tohuma kalkar.
    soil: Derin, kireçli, güzden gübrelenmiş olmalı; öz çürüklüğüne karşı bor eksik kalmasın.
    toxic: Alıştırmadan verilen kökler sığır ve koyunda asidoz yapar ya da boğaza kaçar; taze yapraklar oksalat ve nitrat içerir.
  ar:
    name: بنجر العلف
    synonyms: [شوندر علفي, شمندر علفي]
    care: خفّ البادرات واعزق حتى تتلاقى الأوراق بين السطور. اقلعه قبل الصقيع الشديد، وانزع العرش دون جرح التاج، وخزّنه تحت القش علفًا لآخر الشتاء.
    sowing: ازرعه في مهد ناعم بعد انقضاء أشد البرد، لأن البادرات التي تبرد تشمرخ.
    soil: عميقة كلسية مسمدة منذ الخريف، فيها من البورون ما يمنع عفن القلب.
    toxic: تقديم الجذور دون تدرج يسبب الحماض أو الغصة للأبقار والأغنام، والعرش الطازج يحوي أكسالات ونترات.
