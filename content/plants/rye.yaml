botanical: Secale cereale
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: hardy
harvest: { days: 270, from: sowing }
soilPh: [5.5, 6.5]
depthCm: 2.5
autumnWeeks: [-5, 1]
problems: [ergot, rust, slugs]
text:
  en:
    name: Rye
    synonyms: [Cereal rye, Winter rye]
    care: The hardiest cereal needs little feeding or weeding, but harvest promptly because wet ears sprout. As a cover crop, dig it in several weeks before sowing small seeds, which its residues suppress.
    sowing: Drill shallowly into a settled bed, in time for it to tiller before winter.
    soil: Crops on sandy, acid, hungry land where wheat would not pay.
    toxic: Black ergots in the ears or grain cause gangrene, abortion and loss of milk in all livestock, and poison people too.
  es:
    name: Centeno
    synonyms: [Centeno de invierno]
    care: El cereal más rústico pide poco abono y escarda, pero cosecha pronto porque la espiga mojada germina. Como cubierta, entiérralo semanas antes de sembrar semillas pequeñas, pues sus restos las frenan.
    sowing: Siembra somero en tierra asentada, a tiempo para que ahíje antes del invierno.
    soil: Produce en tierras arenosas, ácidas y pobres donde el trigo no compensa.
    toxic: El cornezuelo negro de espigas y grano causa gangrena, abortos y pérdida de leche en todo el ganado, y envenena también a las personas.
  fr:
    name: Seigle
    synonyms: [Seigle d'hiver]
    care: La plus rustique des céréales demande peu d'engrais et de désherbage, mais germe sur pied si la moisson tarde. En couvert, enfouissez-le plusieurs semaines avant les petites graines, que ses résidus freinent.
    sowing: Semez peu profond sur sol rassis, assez tôt pour qu'il talle avant l'hiver.
    soil: Il réussit sur les terres sableuses, acides et maigres où le blé ne paie pas.
    toxic: Les ergots noirs des épis ou du grain causent gangrène, avortements et chute de lait chez tout le bétail, et empoisonnent aussi l'homme.
  de:
    name: Roggen
    synonyms: [Winterroggen, Korn]
    care: Das winterhärteste Getreide braucht wenig Dünger und Pflege, wächst aber bei nasser Ernte schnell aus. Als Gründüngung mehrere Wochen vor Feinsämereien einarbeiten, da seine Rückstände deren Keimung hemmen.
    sowing: Flach in abgesetzten Boden drillen, so zeitig, dass er sich vor dem Winter bestockt.
    soil: Trägt noch auf sandigem, saurem, armem Land, wo Weizen nicht lohnt.
    toxic: Schwarzes Mutterkorn in Ähren oder Korn verursacht bei allem Vieh absterbende Glieder, Aborte und Milchmangel und vergiftet auch Menschen.
  pt:
    name: Centeio
    synonyms: [Centeio de inverno]
    care: O cereal mais rústico pede pouco adubo e capina, mas colha logo, pois a espiga molhada germina. Como cobertura, incorpore semanas antes de semear sementes miúdas, que a sua palha inibe.
    sowing: Semeie raso em terra assentada, a tempo de perfilhar antes do inverno.
    soil: Produz em terra arenosa, ácida e pobre, onde o trigo não compensa.
    toxic: O esporão preto nas espigas ou no grão causa gangrena, aborto e perda de leite em todo o gado, e envenena também pessoas.
  it:
    name: Segale
    synonyms: [Segala]
    care: Il cereale più rustico chiede poco concime e diserbo, ma va mietuto subito perché le spighe bagnate germinano. Da sovescio, interrarla settimane prima dei semi minuti, che i suoi residui frenano.
    sowing: Seminare poco profondo su terreno assestato, in tempo perché accestisca prima dell'inverno.
    soil: Produce su terre sabbiose, acide e magre dove il grano non rende.
    toxic: Gli sclerozi neri della segale cornuta causano cancrena, aborti e calo del latte in tutto il bestiame, e avvelenano anche l'uomo.
  tr:
    name: Çavdar
    synonyms: [Kışlık çavdar]
    care: Soğuğa en dayanıklı tahıldır, az gübre ve bakım ister; ıslanan başak çimlendiğinden hasadı geciktirmeyin. Artıkları küçük tohumları baskıladığı için yeşil gübre olarak ekimden haftalar önce gömün.
    sowing: Kıştan önce kardeşlenecek zamanda, oturmuş toprağa yüzlek ekin.
    soil: Buğdayın masrafını çıkarmadığı kumlu, asitli, fakir tarlada ürün verir.
    toxic: Başak ya da tanedeki kara çavdar mahmuzu bütün hayvanlarda kangren, yavru atma ve süt kaybı yapar; insanı da zehirler.
  ar:
    name: جاودار
    synonyms: [شيلم, جويدار]
    care: أصلب الحبوب على البرد وأقلها حاجة للسماد والتعشيب، لكن عجّل بحصاده لأن سنابله المبتلة تنبت. وكسماد أخضر اقلبه قبل زرع البذور الصغيرة بأسابيع، فبقاياه تثبطها.
    sowing: ابذره سطحيًا في أرض مستقرة، في وقت يسمح له بالتفريع قبل الشتاء.
    soil: يغلّ في الأرض الرملية الحامضية الفقيرة التي لا يجدي فيها القمح.
    toxic: أجسام الإرغوت السوداء في السنابل أو الحب تسبب الغرغرينا والإجهاض وانقطاع الحليب لكل الماشية، وتسمم الإنسان أيضًا.
