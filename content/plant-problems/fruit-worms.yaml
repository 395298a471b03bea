kind: pest
text:
  en:
    name: Fruitworms and pod borers
    signs: Caterpillars bore into fruits, pods or cob tips, leaving holes with wet droppings where rot soon follows.
    remedy: Destroy holed fruit and dig the bed after harvest to expose the pupae. Use pheromone traps to time Trichogramma wasps or Bacillus thuringiensis before the larvae get inside.
  es:
    name: Gusanos del fruto
    signs: Las orugas perforan frutos, vainas o puntas de mazorca y dejan agujeros con excremento húmedo que pronto se pudren.
    remedy: Destruye los frutos picados y labra tras la cosecha para exponer las pupas. Guíate por trampas de feromona para usar Trichogramma o Bacillus thuringiensis antes de que entren.
  fr:
    name: Chenilles des fruits et des gousses
    signs: Des chenilles percent fruits, gousses ou pointes d'épis, laissant des trous souillés où la pourriture s'installe.
    remedy: Détruisez les fruits percés et bêchez après récolte pour exposer les chrysalides. Des pièges à phéromone indiquent quand employer trichogrammes ou Bacillus thuringiensis, avant l'entrée des larves.
  de:
    name: Frucht- und Hülsenraupen
    signs: Raupen bohren sich in Früchte, Hülsen oder Kolbenspitzen und hinterlassen Löcher mit feuchtem Kot, die bald faulen.
    remedy: Angebohrte Früchte vernichten und nach der Ernte umgraben, um die Puppen freizulegen. Nach Pheromonfallen-Fang Trichogramma oder Bacillus thuringiensis einsetzen, bevor sich die Raupen einbohren.
  pt:
    name: Brocas de frutos e vagens
    signs: Lagartas furam frutos, vagens ou pontas de espiga, deixando buracos com fezes úmidas que logo apodrecem.
    remedy: Destrua os frutos furados e revolva a terra após a colheita para expor as pupas. Use armadilhas de feromônio para aplicar Trichogramma ou Bacillus thuringiensis antes que elas entrem.
  it:
    name: Bruchi dei frutti e dei baccelli
    signs: I bruchi forano frutti, baccelli o punte delle pannocchie, lasciando buchi con escrementi umidi che presto marciscono.
    remedy: Distruggere i frutti forati e vangare dopo il raccolto per esporre le crisalidi. Le trappole a feromoni indicano quando usare Trichogramma o Bacillus thuringiensis, prima che le larve entrino.
  tr:
    name: Yeşilkurt ve meyve kurtları
    signs: Tırtıllar meyve, bakla ya da koçan ucuna girer; ıslak pislikli delikler kısa sürede çürür.
    remedy: Delik meyveleri yok edin, pupaları açığa çıkarmak için hasattan sonra toprağı işleyin. Feromon tuzağına bakarak, larvalar içeri girmeden Trichogramma ya da Bacillus thuringiensis kullanın.
  ar:
    name: ديدان الثمار والقرون
    signs: يرقات تثقب الثمار أو القرون أو أطراف الكيزان، وتترك ثقوبًا بفضلات رطبة سرعان ما تتعفن.
    remedy: أتلف الثمار المثقوبة واعزق الأرض بعد الحصاد لكشف العذارى. استرشد بالمصائد الفرمونية لاستعمال التريكوغراما أو باسيلس ثورينجينسيس قبل دخول اليرقات.
