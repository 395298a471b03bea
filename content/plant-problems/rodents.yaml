kind: pest
text:
  en:
    name: Rodents
    signs: Sown seed disappears, and roots, bulbs and bark show paired tooth marks near runs and burrows.
    remedy: Keep grass short, fit wire guards to trunks and bulbs, and put up perches and boxes for owls. Use covered snap traps, as poison also kills pets, poultry and predators.
  es:
    name: Roedores
    signs: La semilla sembrada desaparece, y raíces, bulbos y cortezas muestran marcas de dientes junto a sendas y madrigueras.
    remedy: Mantén la hierba corta, protege troncos y bulbos con malla metálica y pon posaderos y cajas para lechuzas. Usa trampas cubiertas, pues el veneno mata también mascotas, aves de corral y depredadores.
  fr:
    name: Rongeurs
    signs: Les graines semées disparaissent, et racines, bulbes et écorces portent des traces de dents près de coulées et de terriers.
    remedy: Gardez l'herbe rase, grillagez troncs et bulbes, et installez perchoirs et nichoirs à chouettes. Utilisez des tapettes couvertes, car le poison tue aussi chiens, chats, volailles et prédateurs.
  de:
    name: Mäuse und Wühlmäuse
    signs: Saat verschwindet, und Wurzeln, Zwiebeln und Rinde zeigen paarige Zahnspuren nahe Laufgängen und Löchern.
    remedy: Gras kurz halten, Stämme und Zwiebeln mit Draht schützen und Sitzstangen sowie Eulenkästen aufstellen. Abgedeckte Schlagfallen nutzen, denn Gift tötet auch Haustiere, Geflügel und Mäusejäger.
  pt:
    name: Roedores
    signs: A semente plantada some, e raízes, bulbos e cascas mostram marcas de dentes perto de trilhas e tocas.
    remedy: Mantenha o capim baixo, proteja troncos e bulbos com tela metálica e instale poleiros e caixas para corujas. Use ratoeiras cobertas, pois o veneno mata também cães, gatos, galinhas e predadores.
  it:
    name: Roditori
    signs: I semi spariscono, e radici, bulbi e cortecce mostrano segni di denti vicino a piste e tane.
    remedy: Tenere l'erba bassa, proteggere tronchi e bulbi con rete metallica e installare posatoi e nidi per rapaci notturni. Usare trappole a scatto coperte, perché il veleno uccide anche cani, gatti, pollame e predatori.
  tr:
    name: Kemirgenler
    signs: Ekilen tohum kaybolur; yuva ve yolların yakınındaki kök, soğan ve kabuklarda çift diş izleri görülür.
    remedy: Otu kısa tutun, gövde ve soğanları telle koruyun, baykuşlar için tünek ve yuva koyun. Üstü kapalı kapan kullanın; zehir kedi, köpek, tavuk ve yırtıcıları da öldürür.
  ar:
    name: القوارض
    signs: تختفي البذور المزروعة، وتظهر آثار أسنان مزدوجة على الجذور والأبصال واللحاء قرب الجحور والممرات.
    remedy: أبق العشب قصيرًا، واحم الجذوع والأبصال بشبك معدني، وضع مجاثم وصناديق للبوم. استعمل مصائد مغطاة، فالسم يقتل أيضًا الحيوانات الأليفة والدواجن والمفترسات.
