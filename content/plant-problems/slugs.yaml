kind: pest
text:
  en:
    name: Slugs and snails
    signs: Seedlings vanish overnight and leaves have ragged holes, with shiny slime trails nearby.
    remedy: Water in the morning, collect them after dark or from under boards, and set out sturdy plants. If losses go on, scatter iron phosphate pellets sparingly, out of reach of animals.
  es:
    name: Babosas y caracoles
    signs: Las plántulas desaparecen de noche y las hojas tienen agujeros irregulares, con rastros brillantes de baba.
    remedy: Riega por la mañana, recógelos de noche o bajo tablas y trasplanta plantas ya fuertes. Si siguen los daños, esparce poco fosfato férrico, fuera del alcance de los animales.
  fr:
    name: Limaces et escargots
    signs: Les semis disparaissent en une nuit et les feuilles sont trouées, avec des traînées de bave luisantes.
    remedy: Arrosez le matin, ramassez-les la nuit ou sous des planches et repiquez des plants robustes. Si les dégâts durent, épandez un peu de phosphate ferrique, hors de portée des animaux.
  de:
    name: Schnecken
    signs: Sämlinge verschwinden über Nacht, die Blätter haben unregelmäßige Löcher, daneben glänzen Schleimspuren.
    remedy: Morgens gießen, nachts oder unter Brettern absammeln und kräftige Pflanzen setzen. Bei anhaltendem Fraß sparsam Eisenphosphat-Korn streuen, unerreichbar für Haustiere.
  pt:
    name: Lesmas e caracóis
    signs: As mudinhas somem de noite e as folhas têm furos irregulares, com rastros brilhantes de muco.
    remedy: Regue de manhã, cate à noite ou sob tábuas e transplante mudas já fortes. Se o dano continuar, espalhe pouca isca de fosfato férrico, longe dos animais.
  it:
    name: Lumache e chiocciole
    signs: Le piantine spariscono in una notte e le foglie hanno buchi irregolari, con scie lucide di bava.
    remedy: Annaffiare al mattino, raccoglierle di notte o sotto assi e trapiantare piante robuste. Se i danni continuano, spargere poco fosfato ferrico, fuori dalla portata degli animali.
  tr:
    name: Sümüklü böcek ve salyangoz
    signs: Fideler bir gecede yok olur; yapraklarda düzensiz delikler, çevrede parlak sümük izleri görülür.
    remedy: Sabah sulayın, gece ya da tahta altlarından toplayın, güçlü fide dikin. Zarar sürerse hayvanların ulaşamayacağı yere az miktarda demir fosfatlı yem serpin.
  ar:
    name: البزاق والحلزون
    signs: تختفي البادرات ليلًا وتظهر في الأوراق ثقوب غير منتظمة، وحولها آثار مخاط لامعة.
    remedy: اسق صباحًا، واجمعها ليلًا أو من تحت ألواح، واغرس شتلات قوية. إن استمر الضرر فانثر قليلًا من طعم فوسفات الحديد بعيدًا عن الحيوانات.
