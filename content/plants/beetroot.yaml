botanical: Beta vulgaris
family: Amaranthaceae
group: vegetable
life: annual
part: root
sun: full
frost: halfHardy
waterEveryDays: 4
harvest:
  days: 60
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 10
depthCm: 2
weeks:
  sow: [-3, 12]
repeatEveryDays: 21
problems: [leaf-spot, leaf-miners, bolting, damping-off, flea-beetles]
text:
  en:
    name: Beetroot
    synonyms: [Beet, Red beet]
    care: Keep it growing without a check and pull before it outgrows your fist, or it turns woody. Twist the leaves off rather than cutting them, so that the root does not bleed.
    sowing: Each corky seed is a cluster, so thin to one; early sowings need a bolt-resistant variety.
    soil: Open and near neutral; salt is tolerated, but lack of boron blackens the heart.
    toxic: Large feeds of the tops can poison cattle, sheep, pigs and rabbits through oxalate and nitrate.
  es:
    name: Remolacha
    synonyms: [Betabel, Betarraga]
    care: Haz que crezca sin parones y arráncala antes de que supere un puño, o se vuelve leñosa. Quita las hojas retorciéndolas, sin cortar, para que la raíz no sangre.
    sowing: Cada semilla es un glomérulo, así que deja una planta; las siembras tempranas piden variedades que no se espiguen.
    soil: Suelto y casi neutro; tolera la sal, pero sin boro se ennegrece el corazón.
    toxic: Las hojas en cantidad pueden intoxicar con oxalatos y nitratos a vacas, ovejas, cerdos y conejos.
  fr:
    name: Betterave
    synonyms: [Betterave rouge, Betterave potagère]
    care: Faites-la pousser sans à-coups et arrachez avant qu'elle dépasse le poing, sinon elle devient fibreuse. Tordez les feuilles au lieu de les couper pour que la racine ne saigne pas.
    sowing: Chaque glomérule donne plusieurs plants, n'en gardez qu'un; semée tôt, il lui faut une variété lente à monter.
    soil: Meuble et presque neutre; elle tolère le sel, mais sans bore son cœur noircit.
    toxic: En quantité, les fanes intoxiquent bovins, moutons, porcs et lapins par leurs oxalates et nitrates.
  de:
    name: Rote Bete
    synonyms: [Rote Rübe, Rande, Rahne]
    care: Ohne Stockung wachsen lassen und höchstens faustgroß ziehen, sonst wird sie holzig. Das Laub abdrehen statt schneiden, damit die Rübe nicht ausblutet.
    sowing: Aus jedem Samenknäuel keimen mehrere Pflanzen, daher vereinzeln; für frühe Saaten schossfeste Sorten wählen.
    soil: Locker und etwa neutral; Salz wird vertragen, Bormangel schwärzt das Herz.
    toxic: Große Mengen Blatt können Rinder, Schafe, Schweine und Kaninchen durch Oxalat und Nitrat vergiften.
  pt:
    name: Beterraba
    synonyms: []
    care: Mantenha o crescimento sem paradas e arranque antes que passe do tamanho de um punho, senão fica fibrosa. Torça as folhas em vez de cortar, para a raiz não sangrar.
    sowing: Cada semente é um glomérulo, então deixe uma só planta; semeaduras precoces pedem variedade que não espigue.
    soil: Solto e quase neutro; tolera sal, mas sem boro o miolo escurece.
    toxic: Muita folha pode intoxicar bovinos, ovelhas, porcos e coelhos com oxalato e nitrato.
  it:
    name: Barbabietola
    synonyms: [Rapa rossa]
    care: Falla crescere senza arresti e cavala prima che superi un pugno, o diventa legnosa. Torci le foglie invece di tagliarle, così la radice non perde succo.
    sowing: Ogni glomerulo dà più piantine, lasciane una; per le semine precoci servono varietà lente a montare.
    soil: Sciolto e quasi neutro; tollera il sale, ma senza boro il cuore annerisce.
    toxic: Le foglie in quantità possono intossicare bovini, pecore, maiali e conigli con ossalati e nitrati.
  tr:
    name: Kırmızı pancar
    synonyms: [Pancar, Çükündür]
    care: Duraklatmadan büyütün ve yumruğu geçmeden sökün, yoksa odunlaşır. Kök suyunu akıtmasın diye yaprakları kesmek yerine burarak koparın.
    sowing: Her tohum yumağından birkaç fide çıkar, teke indirin; erken ekimde sapa kalkmayan çeşit seçin.
    soil: Gevşek ve nötre yakın toprak; tuza dayanır ama bor eksikse göbeği kararır.
    toxic: Çok yedirilen yapraklar oksalat ve nitratla sığır, koyun, domuz ve tavşanları zehirleyebilir.
  ar:
    name: شمندر
    synonyms: [بنجر, شوندر, باربا]
    care: أبقِ نموه متصلًا واقلعه قبل أن يتجاوز حجم القبضة وإلا تخشّب. انزع الأوراق بالليّ لا بالقطع كي لا ينزف الجذر عصارته.
    sowing: كل بذرة عنقود يُخرج عدة بادرات فأبقِ واحدة، واختر للعروة المبكرة صنفًا يقاوم الإزهار.
    soil: تربة مفككة قريبة من التعادل؛ يتحمل الملوحة لكن نقص البورون يسوّد قلبه.
    toxic: الإكثار من أوراقه قد يسمم الأبقار والأغنام والخنازير والأرانب بالأكسالات والنترات.
